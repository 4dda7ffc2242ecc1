import type { NameplateField } from '@coilside/domain';
import { readLineValues } from '@coilside/domain/nameplate';
import type { ReactElement } from 'react';
import { AppText, BottomSheet, Card, ListRow } from '../../../components';
import { FIELD_TEXTS, formatFieldValue } from './fields';

interface LineSheetProps {
  text: string;
  fields: readonly NameplateField[];
  onAssign: (field: NameplateField, value: string) => void;
  /** Called for a field for which `text` holds no valid value, so that the user can correct it. */
  onEdit: (field: NameplateField) => void;
  onClose: () => void;
}

/** Assigns a line of the photo's text to a field. */
export function LineSheet({ text, fields, onAssign, onEdit, onClose }: LineSheetProps): ReactElement {
  const values = readLineValues(text);
  return (
    <BottomSheet visible title="Use this text as" onClose={onClose}>
      <AppText variant="heading" tabular>
        {text}
      </AppText>
      <Card divided>
        {fields.map((field) => {
          const value = values[field];
          return (
            <ListRow
              key={field}
              title={FIELD_TEXTS[field].label}
              value={value && formatFieldValue(field, value)}
              onPress={() => (value ? onAssign(field, value) : onEdit(field))}
            />
          );
        })}
      </Card>
    </BottomSheet>
  );
}
