import type {PropsWithChildren, ReactElement} from 'react';
import {DialogProvider} from './DialogProvider';
import {SheetHost} from './SheetHost';
import {ToastProvider} from './ToastProvider';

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
