import {useState} from 'react';
import {useToast} from '../context/ToastContext';
import {describeError} from '../i18n/describeError';

export interface Task {
  run(): Promise<void>;
  busy: boolean;
}

/** Work behind a button, whose failure is shown in a toast. */
export function useTask(
  work: () => Promise<unknown>,
  describe = describeError,
): Task {
  const toast = useToast();
  const [busy, setBusy] = useState(false);

  async function run(): Promise<void> {
    setBusy(true);
    await work().catch((error: unknown) => toast.error(describe(error)));
    setBusy(false);
  }

  return {run, busy};
}
