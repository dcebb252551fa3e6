import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import type {Submission} from '../hooks/useServerForm';
import {Banner} from './Banner';
import {Button} from './Button';
import {Screen} from './Screen';

interface FormScreenProps extends PropsWithChildren {
  title: string;
  form: Submission;
  submitLabel: string;
  right?: ReactNode;
}

/** A form under a pinned button, with the reason beside it when sending failed. */
export function FormScreen({
  form: {submit, busy, failure},
  submitLabel,
  ...screen
}: FormScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      {...screen}
      scroll
      onBack={navigation.goBack}
      footer={
        <>
          {failure && !busy ? <Banner tone="red" message={failure} /> : null}
          <Button label={submitLabel} busy={busy} onPress={submit} />
        </>
      }
    />
  );
}
