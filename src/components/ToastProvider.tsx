import {
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import {ToastContext, type Toaster} from '../context/ToastContext';
import {Toast, type ToastProps} from './Toast';

const BASE_MS = 2000;
const READING_MS_PER_CHARACTER = 50;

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
