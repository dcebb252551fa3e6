import type {PropsWithChildren, ReactElement} from 'react';
import {DialogProvider} from '../context/DialogContext';
import {ToastProvider} from '../context/ToastContext';
import {SheetHost} from './SheetHost';

/** Stacks sheets over the app, dialogs over sheets, and toasts over everything. */
export function OverlayProvider({children}: PropsWithChildren): ReactElement {
  return (
    <ToastProvider>
      <DialogProvider>
        <SheetHost>{children}</SheetHost>
      </DialogProvider>
    </ToastProvider>
  );
}
