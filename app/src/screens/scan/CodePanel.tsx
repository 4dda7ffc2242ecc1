import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { type Action, AppText, Button, Icon, type IconName, Row, Stack } from '../../components';
import { useServices } from '../../context/RuntimeContext';
import type { ScanField } from './scanNavigation';
import { getScanText } from './scanText';

interface CodeActions {
  code: string;
  action?: Action;
  /** Another reading of `code`, offered after `action`. */
  secondaryAction?: Action | null;
  onScanAgain: () => void;
}

interface CodePanelProps extends CodeActions {
  icon: IconName;
  title: string;
  message?: string;
  /** The answers to `title`. With them, `action` is not the main button. */
  children?: ReactNode;
}

export const LOOKUP_STATUS = { icon: 'check-circle', title: 'Got it. Looking it up…' } as const;

/** Shows a captured code and its status under the viewfinder. */
export function CodePanel({
  code,
  icon,
  title,
  message,
  action,
  secondaryAction,
  onScanAgain,
  children,
}: CodePanelProps): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Stack gap="md">
      <Stack role="alert" gap="xs">
        <Row>
          <Icon name={icon} color={action ? 'warning' : 'success'} />
          <AppText headingLevel={2} variant="heading">
            {title}
          </AppText>
        </Row>
        <AppText variant="bodyStrong" tabular selectable numberOfLines={2}>
          {code.replace(/\p{Cc}+/gu, ' ')}
        </AppText>
        {!!message && <AppText variant="bodySmall">{message}</AppText>}
      </Stack>
      {children}
      <Stack>
        {action && <Button variant={children ? 'outline' : 'primary'} {...action} />}
        {secondaryAction && <Button variant="outline" {...secondaryAction} />}
        <Button variant="outline" icon="qr-code-scanner" label="Scan again" onPress={onScanAgain} />
      </Stack>
    </Stack>
  );
}

export function UnrecognizedCode({
  field,
  ...panelProps
}: CodeActions & { field?: ScanField }): ReactElement {
  const { haptics } = useServices();
  useEffect(() => haptics.playFeedback('error'), [haptics]);
  return (
    <CodePanel
      {...panelProps}
      icon="help-outline"
      title="Code not recognized"
      message={getScanText(field).unrecognizedMessage}
    />
  );
}
