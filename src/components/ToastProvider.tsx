import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import {
  KeepToastsBelowContext,
  ToastContext,
  type Toaster,
} from '../context/ToastContext';
import {Toast, type ToastProps} from './Toast';

const BASE_MS = 2000;
const READING_MS_PER_CHARACTER = 50;

export function ToastProvider({children}: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const [headers, setHeaders] = useState<{bottom: number}[]>([]);

  const keepBelow = useCallback((bottom: number) => {
    const header = {bottom};
    setHeaders(all => [...all, header]);
    return () => setHeaders(all => all.filter(other => other !== header));
  }, []);
  // A toast outlasts its screen, so it clears the header of every screen in the stack.
  const below = Math.max(0, ...headers.map(({bottom}) => bottom));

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
      <KeepToastsBelowContext value={keepBelow}>
        {children}
      </KeepToastsBelowContext>
      {toast && <Toast key={toast.message} {...toast} below={below} />}
    </ToastContext>
  );
}
