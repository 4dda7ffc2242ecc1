import { clipboard } from './clipboard';
import type { Sharing } from './Services';

export const sharing: Sharing = {
  async shareText(content) {
    try {
      await navigator.share(content);
      return 'shared';
    } catch (error) {
      if (error instanceof DOMException && error.name === 'AbortError') return 'dismissed';
      // Many desktop browsers lack the Web Share API.
      await clipboard.copyText(content.text);
      return 'copied';
    }
  },
};
