import type { Printer } from './Services';

const FRAME_ID = 'print-frame';

// In a browser, expo-print ignores its `html` option and prints the app's own page.
export const printer: Printer = {
  async printHtml(html) {
    // Safari returns from print() while its dialog is open, so a frame stays until the next call.
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: FRAME_ID,
      srcdoc: html,
      inert: true,
    });
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
};
