import { Share } from 'react-native';
import type { Sharing } from './Services';

export const sharing: Sharing = {
  async shareText({ title, text }) {
    const { action } = await Share.share({ title, message: text }, { subject: title });
    return action === Share.dismissedAction ? 'dismissed' : 'shared';
  },
};
