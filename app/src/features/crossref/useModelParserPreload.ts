import { prepareModelParser } from '@coilside/domain/lookup';
import { useEffect } from 'react';

/** After the screen's first frame, and before a keyboard has opened. */
const PRELOAD_DELAY_MS = 100;

/** For a screen that parses text as it is typed. Preparing the parser would otherwise delay the first key. */
export function useModelParserPreload(): void {
  useEffect(() => {
    const timeoutId = setTimeout(prepareModelParser, PRELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
}
