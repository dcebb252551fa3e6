import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components';
import {useConfirm} from '../../../context/DialogContext';
import {useTask} from '../../../hooks/useTask';
import type {SaveConfirmation} from '../useSetupForm';

export interface Deletion {
  remove(): Promise<unknown>;
  onDeleted(confirmation: SaveConfirmation): void;
}

interface DeleteButtonProps extends Deletion {
  name: string;
  consequence: string;
}

export function DeleteButton({
  name,
  consequence,
  remove,
  onDeleted,
}: DeleteButtonProps): ReactElement {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {run, busy} = useTask(async () => {
    const sure = await confirm({
      title: t('setup.deleteTitle', {name}),
      message: consequence,
      confirmLabel: t('common.delete'),
      icon: 'trash',
      destructive: true,
    });
    if (sure) {
      await remove();
      onDeleted({message: t('setup.deleted', {name})});
    }
  });
  return (
    <IconButton
      icon="trash-outline"
      variant="outlined"
      color="red"
      label={t('common.delete')}
      disabled={busy}
      onPress={run}
    />
  );
}
