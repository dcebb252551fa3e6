import {CHANGED_MEANWHILE} from '@dayhaul/core';
import {useState} from 'react';
import {toErrorBody} from '../../api/http';

interface EditBase {
  base: object | undefined;
  /** Once the form has shown that a field was changed meanwhile, the next save replaces it. */
  noteFailure(error: unknown): void;
}

/** The values that a form was opened with. The server takes only what differs from them. */
export function useEditBase(
  opened: object | undefined,
  hasTextField: (name: string) => boolean,
): EditBase {
  const [base, setBase] = useState(opened);
  return {
    base,
    noteFailure(error) {
      const {code, fields = {}} = toErrorBody(error);
      if (base && code === CHANGED_MEANWHILE) {
        // The form's banner speaks for the other fields only when no text field has an error.
        const clashes = Object.keys(fields);
        const shown = clashes.some(hasTextField)
          ? clashes.filter(hasTextField)
          : clashes;
        setBase(
          Object.fromEntries(
            Object.entries(base).filter(([name]) => !shown.includes(name)),
          ),
        );
      }
    },
  };
}
