import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Toast, type ToastKind, type ToastProps} from '../components/Toast';
import {useProvided} from './useProvided';

export type Toaster = Record<ToastKind, (message: string) => void>;

const BASE_MS = 2000;
const READING_MS_PER_CHARACTER = 50;

const ToastContext = createContext<Toaster | null>(null);

export function ToastProvider({children}: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastProps | null>(null);

  const toaster = useMemo<Toaster>(
    () => ({
      success: message => setToast({kind: 'success', message}),
      error: message => setToast({kind: 'error', message}),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      BASE_MS + toast.message.length * READING_MS_PER_CHARACTER,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={toaster}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}

/** A new toast replaces the one that is showing. */
export function useToast(): Toaster {
  return useProvided(ToastContext, 'ToastProvider');
}
