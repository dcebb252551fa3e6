import {useEffect, useEffectEvent, useState} from 'react';
import type {FieldValues, UseFormSubscribe} from 'react-hook-form';
import {useLeaveGuard} from './useLeaveGuard';

/**
 * Hands a form's values to `keep` on every change, for its draft. While the
 * last were not kept, leaving asks first. Calling the result lifts that guard.
 */
export function useKeepTyping<Values extends FieldValues>(
  subscribe: UseFormSubscribe<Values>,
  keep: (values: Values) => Promise<boolean>,
): () => void {
  const [kept, setKept] = useState(true);
  const onChange = useEffectEvent(keep);
  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({values}) => onChange(values).then(setKept),
      }),
    [subscribe],
  );
  return useLeaveGuard(!kept);
}
