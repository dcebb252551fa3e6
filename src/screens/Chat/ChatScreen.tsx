import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components';
import {useMe} from '../../hooks/useStore';
import {Conversation} from './components/Conversation';

/** The driver's one thread, which a service follows for as long as they are signed in. */
export function ChatScreen(): ReactElement {
  const {t} = useTranslation();
  const {profile, company} = useMe();
  const focused = useIsFocused();
  return (
    <Screen title={t('chat.title')} subtitle={company.name}>
      <Conversation driverId={profile.id} putAway={!focused} />
    </Screen>
  );
}
