import {zodResolver} from '@hookform/resolvers/zod';
import {useRef} from 'react';
import {
  get,
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormSetFocus,
} from 'react-hook-form';
import {Keyboard} from 'react-native';
import type {z} from 'zod';
import {toErrorBody} from '../api/http';
import {describeError} from '../i18n/describeError';

export interface Submission {
  submit(): Promise<void>;
  busy: boolean;
  dirty: boolean;
  /** Why the last try failed, unless a field shows it. */
  failure: string | undefined;
}

export interface ServerForm<
  Typed extends FieldValues,
  Clean,
> extends Submission {
  control: Control<Typed, unknown, Clean>;
  setFocus: UseFormSetFocus<Typed>;
}

/** A form that goes straight to the server. Whatever `send` throws is shown, and what was typed stays. */
export function useServerForm<Typed extends FieldValues, Clean>(
  schema: z.ZodType<Clean, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
  send: (values: Clean) => Promise<void>,
): ServerForm<Typed, Clean> {
  const {control, formState, getValues, handleSubmit, setError, setFocus} =
    useForm<Typed, unknown, Clean>({
      resolver: zodResolver(schema),
      defaultValues,
    });
  const sending = useRef(false);

  function showFailure(error: unknown): void {
    const atFault = Object.entries(toErrorBody(error).fields ?? {}).filter(
      ([name]) => typeof get(getValues(), name) === 'string',
    );
    atFault.forEach(([name, message], index) =>
      setError(name as FieldPath<Typed>, {message}, {shouldFocus: index === 0}),
    );
    if (atFault.length === 0) {
      setError('root', {message: describeError(error)});
    }
  }

  async function submit(): Promise<void> {
    // The keyboard's return key still works while the button is busy.
    if (sending.current) {
      return;
    }
    sending.current = true;
    await handleSubmit(values => {
      Keyboard.dismiss();
      return send(values).catch(showFailure);
    })();
    sending.current = false;
  }

  return {
    control,
    setFocus,
    submit,
    busy: formState.isSubmitting,
    dirty: formState.isDirty,
    failure: formState.errors.root?.message,
  };
}
