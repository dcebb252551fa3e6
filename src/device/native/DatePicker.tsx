import {dateIn, HOUR_MS, startOfDate} from '@dayhaul/core';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {type ReactNode, useEffect, useEffectEvent} from 'react';
import {Platform, StyleSheet} from 'react-native';
import type {DatePickerProps} from '../views';
import type {WithLog} from './withLog';

interface Calendar {
  mode: 'date';
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  timeZoneName: string;
}

function calendarOf(props: DatePickerProps): Calendar {
  // Noon stays on its date however the clocks change.
  const noonOn = (date: string): Date =>
    new Date(startOfDate(props.timezone, date) + 12 * HOUR_MS);
  return {
    mode: 'date',
    value: noonOn(props.date),
    minimumDate: noonOn(props.earliest),
    maximumDate: noonOn(props.latest),
    timeZoneName: props.timezone,
  };
}

function DateDialog({log, ...props}: WithLog<DatePickerProps>): ReactNode {
  const readCalendar = useEffectEvent(() => calendarOf(props));
  const onClosed = useEffectEvent((picked?: Date) =>
    picked
      ? props.onPick(dateIn(props.timezone, picked.getTime()))
      : props.onDismiss(),
  );

  // Opened once, since opening again would undo the user's choice so far.
  useEffect(() => {
    let open = true;
    const close = (picked?: Date): void => {
      if (open) {
        open = false;
        onClosed(picked);
      }
    };
    DateTimePickerAndroid.open({
      ...readCalendar(),
      onValueChange: (_, picked) => close(picked),
      onDismiss: () => close(),
      onError(error) {
        log.warn('date picker failed', error);
        close();
      },
    });
    return () => {
      if (open) {
        open = false;
        void DateTimePickerAndroid.dismiss('date');
      }
    };
  }, [log]);

  return null;
}

function InlineCalendar(props: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      {...calendarOf(props)}
      display="inline"
      onValueChange={(_, picked) =>
        props.onPick(dateIn(props.timezone, picked.getTime()))
      }
      style={styles.calendar}
    />
  );
}

export const DatePicker =
  Platform.OS === 'android' ? DateDialog : InlineCalendar;

const styles = StyleSheet.create({calendar: {alignSelf: 'center'}});
