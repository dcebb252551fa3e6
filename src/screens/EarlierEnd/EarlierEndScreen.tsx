import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Screen} from '../../components';
import {useAppSelector} from '../../hooks/useStore';
import type {RootScreenProps} from '../routes';
import {selectOpenJourney} from '../../redux/selectors';
import {EarlierEndForm} from './EarlierEndForm';

export function EarlierEndScreen({
  navigation,
}: RootScreenProps<'EarlierEnd'>): ReactElement {
  const {t} = useTranslation();
  // Putting the clock right moves the day's times, and the hours shown must follow.
  const open = useAppSelector(selectOpenJourney);
  // Once the day has ended, the form stays while the screen slides away.
  const [onOpening] = useState(open);
  const journey = open ?? onOpening;

  return journey ? (
    <EarlierEndForm
      journey={journey}
      onBack={navigation.goBack}
      onSaved={() => navigation.isFocused() && navigation.popToTop()}
    />
  ) : (
    <Screen padded title={t('home.earlier.title')} onBack={navigation.goBack}>
      <Banner message={t('errors.rule.no_open_day')} />
    </Screen>
  );
}
