import { setStringAsync } from 'expo-clipboard';
import type { Clipboard } from './Services';

export const clipboard: Clipboard = {
  async copyText(text) {
    if (!(await setStringAsync(text))) throw new Error('The clipboard refused the write');
  },
};
