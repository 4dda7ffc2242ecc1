import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Button,
  type ButtonProps,
  ContentColumn,
  Icon,
  Row,
  Stack,
  useBreakpoint,
  useCurrentMinute,
} from '../../../components';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '../../../constants/theme';
import { createStyleHook } from '../../../context/ThemeContext';
import { describeSavedStatus } from '../../../features/crossref/lookup/describeSavedStatus';
import type { Lookup } from '../../../features/crossref/lookup/useLookup';

interface StatusStripProps {
  title: string;
  message?: string;
  isWarning?: boolean;
  action?: ButtonProps;
}

/** The band under `ResultsHeader`. Its height is the same in every state, so a change of state moves no row. */
export function StatusStrip({ title, message, isWarning, action }: StatusStripProps): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useBreakpoint();
  const lineCount = hasLargeText ? undefined : 1;

  return (
    <View style={[styles.strip, isWarning && styles.warning]}>
      <ContentColumn>
        <Row wrap={hasLargeText} style={styles.content}>
          {isWarning && !hasLargeText && <Icon name="cloud-off" size={18} color="warning" />}
          <Stack
            flex={!hasLargeText}
            role="status"
            aria-live="polite"
            gap="none"
            style={hasLargeText && styles.fullLine}
          >
            <AppText
              variant="bodySmall"
              weight="bold"
              color={isWarning ? 'warning' : 'textHeading'}
              numberOfLines={lineCount}
            >
              {title}
            </AppText>
            {!!message && (
              <AppText
                variant="bodySmall"
                color={isWarning ? 'warning' : 'textSupporting'}
                numberOfLines={lineCount}
              >
                {message}
              </AppText>
            )}
          </Stack>
          {action && <Button variant="text" color={isWarning ? 'warning' : 'textHeading'} {...action} />}
        </Row>
      </ContentColumn>
    </View>
  );
}

/** States the age of a result that the server has not confirmed. It renders nothing for a confirmed one. */
export function SavedStatusStrip({
  lookup: { savedStatus, query },
}: {
  lookup: Lookup;
}): ReactElement | null {
  const now = useCurrentMinute();
  if (!savedStatus) return null;

  const hasFailed = savedStatus.notice !== null;
  const retryAction = { label: 'Retry', loading: query.isFetching, onPress: () => void query.refetch() };
  return (
    <StatusStrip
      {...describeSavedStatus(savedStatus, now)}
      isWarning={hasFailed}
      action={hasFailed ? retryAction : undefined}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  strip: { marginTop: -RADIUS.sheet, paddingTop: RADIUS.sheet, backgroundColor: colors.surfaceInset },
  warning: { backgroundColor: colors.warningTint },
  content: { minHeight: CONTROL_HEIGHT.small, rowGap: 0 },
  fullLine: { width: '100%', paddingVertical: SPACE.xs },
}));
