import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';
import {useAppSelector} from '../../../hooks/useStore';
import {selectOnline} from '../../../redux/selectors';

export function OfflineNotice(): ReactElement | null {
  const {t} = useTranslation();
  const online = useAppSelector(selectOnline);
  return online ? null : (
    <Banner tone="amber" icon="cloud-offline" message={t('setup.offline')} />
  );
}
