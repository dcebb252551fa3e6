import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, Screen} from '../../components';
import {useSession} from '../../context/SessionContext';
import {useAppSelector} from '../../hooks/useStore';
import type {RootScreenProps} from '../routes';
import {selectDriver} from '../../redux/boardSelectors';
import {followThread} from '../../services/chat/followThread';
import {Conversation} from './components/Conversation';

export function DriverChatScreen({
  navigation,
  route: {params: driver},
}: RootScreenProps<'DriverChat'>): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const {driverId, fullName} = driver;
  const live = useAppSelector(state => selectDriver(state, driverId));

  useEffect(() => followThread(session, driverId), [session, driverId]);

  return (
    <Screen
      title={fullName}
      subtitle={
        live &&
        [
          live.active
            ? t(`common.state.${live.state}`)
            : t('board.deactivated'),
          live.plate,
        ]
          .filter(Boolean)
          .join(' · ')
      }
      onBack={navigation.goBack}
      right={
        <IconButton
          icon="time-outline"
          variant="outlined"
          label={t('board.timelineOf', {name: fullName})}
          onPress={() => navigation.navigate('DateTimeline', {driver})}
        />
      }>
      <Conversation
        key={driverId}
        driverId={driverId}
        onAdjustHours={() => navigation.navigate('Adjustment', {driver})}
      />
    </Screen>
  );
}
