import type { ProductDocument } from '@coilside/domain';
import { type ReactElement, useState } from 'react';
import { type Action, AppText, Icon, type IconName, Touchable } from '../../components';
import { type ColorName, CONTROL_HEIGHT, SPACE } from '../../constants/theme';
import { useRuntime } from '../../context/RuntimeContext';
import { createStyleHook } from '../../context/ThemeContext';
import { RemoveDocumentDialog } from './RemoveDocumentDialog';
import { useSaveDocument } from './useSaveDocument';

export type SaveStatus = 'unsaved' | 'downloading' | 'saved' | 'outdated';

interface RowAction extends Action {
  icon: IconName;
  color: ColorName;
  accessibleName: string;
}

/** A row's button: Save, Cancel, Update, or Saved, which offers to remove the copy. */
export function DocumentRowAction({
  document,
  status,
}: {
  document: ProductDocument;
  status: SaveStatus;
}): ReactElement {
  const styles = useStyles();
  const { documents } = useRuntime();
  const saveDocument = useSaveDocument();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, title } = document;
  const actions: Record<SaveStatus, RowAction> = {
    unsaved: {
      label: 'Save',
      accessibleName: `Save ${title} offline`,
      icon: 'download',
      color: 'textSupporting',
      onPress: () => saveDocument(document),
    },
    downloading: {
      label: 'Cancel',
      accessibleName: `Cancel saving ${title}`,
      icon: 'close',
      color: 'textSupporting',
      onPress: () => documents.cancelDownload(id),
    },
    saved: {
      label: 'Saved',
      accessibleName: `Saved. Remove ${title} from this device`,
      icon: 'offline-pin',
      color: 'success',
      onPress: () => setIsConfirming(true),
    },
    outdated: {
      label: 'Update',
      accessibleName: `Update ${title}`,
      icon: 'sync',
      color: 'accentText',
      onPress: () => saveDocument(document),
    },
  };
  const { label, accessibleName, icon, color, onPress } = actions[status];
  return (
    <>
      <Touchable
        aria-label={accessibleName}
        onPress={onPress}
        style={styles.button}
        pressedStyle={styles.pressed}
      >
        <Icon name={icon} color={color} />
        <AppText variant="bodySmall" weight="bold" color={color}>
          {label}
        </AppText>
      </Touchable>
      {isConfirming && <RemoveDocumentDialog document={document} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    minWidth: CONTROL_HEIGHT.medium + SPACE.sm,
    minHeight: CONTROL_HEIGHT.small,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    outlineOffset: -3,
  },
  pressed: { backgroundColor: colors.divider },
}));
