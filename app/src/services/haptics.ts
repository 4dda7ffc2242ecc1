import { noop } from 'es-toolkit';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { Haptics } from './Services';

const FEEDBACK_PLAYERS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  // A device without a vibration motor rejects.
  playFeedback: (kind) => void FEEDBACK_PLAYERS[kind]().catch(noop),
};
