import {createContext} from 'react';
import {useProvided} from './useProvided';

export type ToastKind = 'success' | 'error';
export type Toaster = Record<ToastKind, (message: string) => void>;

export const ToastContext = createContext<Toaster | null>(null);

/** A header gives how far down the window it reaches, and takes that back with the result. Toasts show below. */
export const KeepToastsBelowContext = createContext<
  ((bottom: number) => () => void) | null
>(null);

/** A new toast replaces the one that is showing. */
export function useToast(): Toaster {
  return useProvided(ToastContext, 'ToastProvider');
}
