import {noteForm, tripStartForm, type Activity} from '@dayhaul/core';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {
  useForm,
  type Control,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import {v4 as newId} from 'uuid';
import type {Activities} from './useActivities';

export interface SheetForm<Typed extends FieldValues, Read> {
  control: Control<Typed, unknown, Read>;
  submit(): void;
}

export interface SheetForms {
  note: SheetForm<{note: string}, {note: string}>;
  odometer: SheetForm<{startOdometer: string}, {startOdometer: number}>;
}

/** The forms live outside the sheet, so closing it by accident loses nothing typed. */
export function useSheetForms({sheet, reading, start}: Activities): SheetForms {
  const [id, setId] = useState(() => newId());
  const note = useForm({
    resolver: zodResolver(noteForm),
    defaultValues: {note: ''},
  });
  const odometer = useForm({
    resolver: zodResolver(tripStartForm),
    values: {startOdometer: String(reading ?? '')},
  });

  function starting<Typed extends FieldValues, Read>(
    activity: Activity,
    form: UseFormReturn<Typed, unknown, Read>,
  ): SheetForm<Typed, Read> {
    const save = form.handleSubmit(async details => {
      if (await start({id, activity, ...details})) {
        form.reset();
        setId(newId());
      }
    });
    // The second half of a double tap can land while the sheet slides away.
    return {control: form.control, submit: () => sheet.visible && save()};
  }

  return {
    note: starting('other', note),
    odometer: starting('driving', odometer),
  };
}
