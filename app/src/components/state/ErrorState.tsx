import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  /** The cause, in the user's words. */
  message?: string;
  /** Selects the offline icon and default texts. */
  offline?: boolean;
  onRetry?: () => void;
  retrying?: boolean;
  /** Further controls under Retry. */
  children?: ReactNode;
}

const OFFLINE_PRESET = {
  icon: 'cloud-off',
  tone: 'warning',
  title: "You're offline",
  message: 'Check your signal, then try again.',
} as const;
const FAILURE_PRESET = {
  icon: 'error-outline',
  tone: 'danger',
  title: "That didn't load",
  message: 'Try again in a moment.',
} as const;

export function ErrorState({
  title,
  message,
  offline,
  onRetry,
  retrying,
  children,
}: ErrorStateProps): ReactElement {
  const preset = offline ? OFFLINE_PRESET : FAILURE_PRESET;
  return (
    <EmptyState
      {...preset}
      title={title ?? preset.title}
      message={message ?? preset.message}
      action={onRetry && { label: 'Retry', icon: 'refresh', loading: retrying, onPress: onRetry }}
    >
      {children}
    </EmptyState>
  );
}
