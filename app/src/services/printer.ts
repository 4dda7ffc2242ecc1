import { printAsync } from 'expo-print';
import type { Printer } from './Services';

export const printer: Printer = {
  async printHtml(html) {
    await printAsync({ html }).catch((error: { code?: string }) => {
      // iOS reports a dismissed print dialog with this code.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  },
};
