import { maskPrices } from '@coilside/domain';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { useArePricesHidden } from '../../context/PricesHiddenContext';
import type { Action } from '../input/Button';

export interface ToastOptions {
  message: string;
  /** Defaults to `success`. */
  tone?: 'success' | 'info' | 'danger';
  /** Such as Undo. A press also hides the toast. */
  action?: Pick<Action, 'label' | 'onPress'>;
}

interface ToastControls {
  /** Replaces the current toast. */
  showToast: (toast: ToastOptions) => void;
  hideToast: () => void;
  /** Sends new toasts to the outlet of `modalId`, until the returned function is called. */
  registerModal: (modalId: string) => () => void;
}

interface CurrentToast extends ToastOptions {
  /** The open modal that renders the toast. Without one, the focused screen does. */
  modalId?: string;
}

const SHORT_TIMEOUT_MS = 4000;
const LONG_TIMEOUT_MS = 8000;

export const CurrentToastContext = createContext<CurrentToast | null>(null);
const ToastControlsContext = createContext<ToastControls | null>(null);

/** Holds the current toast. The focused `Screen` renders it, so it persists across navigation. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<CurrentToast | null>(null);
  const modalIds = useRef<string[]>([]);
  const controls = useMemo<ToastControls>(
    () => ({
      showToast: (options) => setToast({ ...options, modalId: modalIds.current.at(-1) }),
      hideToast: () => setToast(null),
      registerModal(modalId) {
        modalIds.current = [...modalIds.current, modalId];
        return () => {
          modalIds.current = modalIds.current.filter((id) => id !== modalId);
          setToast((current) =>
            current?.modalId === modalId ? { ...current, modalId: modalIds.current.at(-1) } : current,
          );
        };
      },
    }),
    [],
  );

  const arePricesHidden = useArePricesHidden();
  const announceMessage = useEffectEvent((message: string) =>
    AccessibilityInfo.announceForAccessibility(arePricesHidden ? maskPrices(message) : message),
  );

  useEffect(() => {
    if (!toast) return;
    announceMessage(toast.message);
    const timeoutMs = toast.action || toast.tone === 'danger' ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
    const timeoutId = setTimeout(controls.hideToast, timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [toast, controls]);

  return (
    <ToastControlsContext value={controls}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastControlsContext>
  );
}

export function useToast(): ToastControls {
  const controls = useContext(ToastControlsContext);
  if (!controls) throw new Error('useToast requires a ToastProvider ancestor');
  return controls;
}
