import {dueBeforeChange, type Journey} from '@dayhaul/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components';
import {useConfirm} from '../../context/DialogContext';
import {useMayWork} from '../../hooks/useMayWork';
import {useMe} from '../../hooks/useStore';
import {warnOfSkipping} from '../Checklist/nameChecklists';

interface ChangeVehicleButtonProps {
  journey: Journey;
  /** Opens Vehicle Bind. */
  onChange(): void;
}

export function ChangeVehicleButton({
  journey,
  onChange,
}: ChangeVehicleButtonProps): ReactElement {
  const {t} = useTranslation();
  const {templates} = useMe();
  const confirm = useConfirm();
  const mayWork = useMayWork();

  async function change(): Promise<void> {
    const due = dueBeforeChange(journey, templates);
    const question = {
      ...warnOfSkipping(due),
      confirmLabel: t('bind.changeAnyway'),
    };
    if (mayWork() && (due.length === 0 || (await confirm(question)))) {
      onChange();
    }
  }

  return <Button variant="quiet" label={t('bind.change')} onPress={change} />;
}
