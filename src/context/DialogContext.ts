import type {IoniconsIconName} from '@react-native-vector-icons/ionicons/static';
import {createContext} from 'react';
import {useProvided} from './useProvided';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  /** "Cancel" unless given. Null leaves only the confirming button. */
  cancelLabel?: string | null;
  icon?: IoniconsIconName;
  destructive?: boolean;
  /** Further ways on. Choosing one cancels the question. */
  alternatives?: {label: string; onPress(): void}[];
}

export type Confirm = (question: Question) => Promise<boolean>;

export const DialogContext = createContext<Confirm | null>(null);

/** Resolves false when the dialog is cancelled, dismissed or replaced by another. */
export function useConfirm(): Confirm {
  return useProvided(DialogContext, 'DialogProvider');
}
