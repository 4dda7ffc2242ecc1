import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import {
  type Action,
  AppText,
  Button,
  Card,
  EmptyState,
  type IconName,
  IconTile,
  Row,
  Stack,
} from '../../components';
import type { Tone } from '../../constants/theme';
import { useAuth } from '../../context/useAuth';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { type AccessLevel, hasAccess } from '../../session/access';
import { usePendingApproval } from './usePendingApproval';

interface AccessPromptProps {
  /** Defaults to `trade`. */
  level?: Exclude<AccessLevel, 'public'>;
  /** Completes "Sign in to …", such as "see your price and stock". */
  purpose: string;
  /** A card among other content, not a state that fills the screen. */
  inline?: boolean;
}

interface PromptContent {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  action?: Action;
}

function usePromptContent({ level, purpose }: AccessPromptProps): PromptContent {
  const navigation = useAppNavigation();
  const { user } = useAuth();
  const approval = usePendingApproval();
  const openSignIn = (): void => navigation.navigate('SignIn');
  if (!user) {
    return {
      icon: 'lock-outline',
      tone: 'accent',
      title: `Sign in to ${purpose}`,
      message: 'We email you a code. No password needed.',
      action: { label: 'Sign in', onPress: openSignIn },
    };
  }
  if (level === 'staff') {
    return {
      icon: 'badge',
      tone: 'neutral',
      title: 'For store staff',
      message: `Only counter staff can ${purpose}.`,
    };
  }
  if (user.accountStatus === 'pending') {
    return {
      icon: 'hourglass-top',
      tone: 'warning',
      title: approval.title,
      message: `You can ${purpose} once the store confirms you on account ${user.customerAccountNo}.`,
      action: approval.callAction ?? { label: 'View request', onPress: openSignIn },
    };
  }
  return {
    icon: 'business',
    tone: 'accent',
    title: `Add your account to ${purpose}`,
    message: 'Your customer account number is on every invoice.',
    action: { label: 'Add account', onPress: openSignIn },
  };
}

function AccessPrompt(props: AccessPromptProps): ReactElement {
  const content = usePromptContent(props);
  if (!props.inline) return <EmptyState {...content} />;
  return (
    <Card gap="md">
      <Row gap="md">
        <IconTile icon={content.icon} tone={content.tone} />
        <Stack flex gap="none">
          <AppText variant="bodyStrong">{content.title}</AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {content.message}
          </AppText>
        </Stack>
      </Row>
      {content.action && <Button variant="filled" size="small" {...content.action} />}
    </Card>
  );
}

/** Renders `children` for a viewer who has `level`, and otherwise the step that leads to it. */
export function AccessGate({ children, ...promptProps }: PropsWithChildren<AccessPromptProps>): ReactNode {
  const { user } = useAuth();
  return hasAccess(user, promptProps.level ?? 'trade') ? children : <AccessPrompt {...promptProps} />;
}
