import { useRef, useState } from 'react';

/** The time to aim elsewhere after `resumeCapture`, during which the previous code is ignored. */
const REPEAT_DELAY_MS = 3000;

interface CodeCapture {
  /** Null while scanning. */
  code: string | null;
  /** Returns false for a repeated or blank event, which the caller must ignore. */
  captureCode(code: string): boolean;
  resumeCapture(): void;
}

/** Reduces the camera's stream of events to one code. */
export function useCodeCapture(): CodeCapture {
  const [code, setCode] = useState<string | null>(null);
  // Several events can arrive before the next render.
  const isPaused = useRef(false);
  const suppression = useRef<{ code: string | null; expiresAt: number }>({ code: null, expiresAt: 0 });
  return {
    code,
    captureCode(newCode) {
      const isRepeat = newCode === suppression.current.code && Date.now() < suppression.current.expiresAt;
      if (isPaused.current || isRepeat || newCode.trim() === '') return false;
      isPaused.current = true;
      setCode(newCode);
      return true;
    },
    resumeCapture() {
      suppression.current = { code, expiresAt: Date.now() + REPEAT_DELAY_MS };
      isPaused.current = false;
      setCode(null);
    },
  };
}
