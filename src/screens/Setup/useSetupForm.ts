import {useNavigation} from '@react-navigation/native';
import {get, type DefaultValues, type FieldValues} from 'react-hook-form';
import type {z} from 'zod';
import {useToast} from '../../context/ToastContext';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useServerForm, type ServerForm} from '../../hooks/useServerForm';
import {useEditBase} from './useEditBase';

export interface SaveConfirmation {
  message: string;
  /** Where to go next, if not back. */
  leave?(): void;
}

interface SetupForm<Typed extends FieldValues, Clean> extends ServerForm<
  Typed,
  Clean
> {
  finish(confirmation: SaveConfirmation): void;
}

/** A form that closes once it is saved, and asks before closing otherwise. `save` gives null if the user called it off. */
export function useSetupForm<Typed extends FieldValues, Clean>(
  schema: z.ZodType<Clean, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
  save: (values: Clean, base?: object) => Promise<SaveConfirmation | null>,
  existing?: object,
): SetupForm<Typed, Clean> {
  const navigation = useNavigation();
  const toast = useToast();
  const {base, noteFailure} = useEditBase(
    existing,
    name => typeof get(defaultValues, name) === 'string',
  );
  const form = useServerForm(schema, defaultValues, async values => {
    const confirmation = await save(values, base).catch((error: unknown) => {
      noteFailure(error);
      throw error;
    });
    if (confirmation) {
      finish(confirmation);
    }
  });
  const liftGuard = useLeaveGuard(form.dirty);

  function finish({
    message,
    leave = navigation.goBack,
  }: SaveConfirmation): void {
    toast.success(message);
    // The user may have moved on during a slow call.
    if (navigation.isFocused()) {
      liftGuard();
      leave();
    }
  }

  return {...form, finish};
}
