import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components';
import {useDevice} from '../../../context/DeviceContext';
import {useTask} from '../../../hooks/useTask';

export function ShareLogButton(): ReactElement {
  const {t} = useTranslation();
  const {log, sharing} = useDevice();
  const share = useTask(async () =>
    sharing.shareText(`${t('sync.logTitle')}\n${await log.recent()}`),
  );
  return (
    <Button
      variant="quiet"
      icon="share-outline"
      label={t('sync.shareLog')}
      onPress={share.run}
    />
  );
}
