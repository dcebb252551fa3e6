import {useEffect, useEffectEvent} from 'react';
import type {FieldValues, UseFormSubscribe} from 'react-hook-form';

/** Hands a form's values to `keep` on every change, for its draft. */
export function useKeepTyping<Values extends FieldValues>(
  subscribe: UseFormSubscribe<Values>,
  keep: (values: Values) => void,
): void {
  const onChange = useEffectEvent(keep);
  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({values}) => onChange(values),
      }),
    [subscribe],
  );
}
