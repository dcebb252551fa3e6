import type {Profile} from '@dayhaul/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectBoard} from '../../../api/board';
import {useChangePersonMutation} from '../../../api/setup';
import {Button} from '../../../components';
import {useConfirm} from '../../../context/DialogContext';
import {useToast} from '../../../context/ToastContext';
import {useAppSelector} from '../../../hooks/useStore';
import {useTask} from '../../../hooks/useTask';

interface ActivationButtonProps {
  person: Profile;
  onChanged(): void;
}

export function ActivationButton({
  person: {id, fullName: name, active},
  onChanged,
}: ActivationButtonProps): ReactElement {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const [changePerson] = useChangePersonMutation();
  const dayOpen = useAppSelector(state =>
    selectBoard(state).data?.some(
      driver => driver.driverId === id && driver.state !== 'off',
    ),
  );

  const {run, busy} = useTask(async () => {
    const sure =
      !active ||
      (await confirm({
        title: t('setup.people.deactivateTitle', {name}),
        message: t(
          dayOpen
            ? 'setup.people.deactivateWithOpenDay'
            : 'setup.people.deactivateMessage',
        ),
        confirmLabel: t('setup.people.deactivate'),
        icon: 'person-remove',
        destructive: true,
      }));
    if (sure) {
      await changePerson({id, active: !active}).unwrap();
      toast.success(
        t(active ? 'setup.people.deactivated' : 'setup.people.reactivated', {
          name,
        }),
      );
      onChanged();
    }
  });

  return (
    <Button
      variant={active ? 'danger' : 'primary'}
      label={t(active ? 'setup.people.deactivate' : 'setup.people.reactivate')}
      busy={busy}
      onPress={run}
    />
  );
}
