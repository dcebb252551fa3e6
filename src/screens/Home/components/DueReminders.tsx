import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, LOOKS} from '../../../components';
import {useAppSelector} from '../../../hooks/useStore';
import {describeNotice} from '../../../i18n/describeNotice';
import {selectRemindersAt} from '../../../services/scheduleReminders';

/** "Take a break" stays until the driver stops. Overtime lasts all day, so it can be put away. */
export function DueReminders({now}: {now: number}): ReactNode {
  const {t} = useTranslation();
  const remindersAt = useAppSelector(selectRemindersAt);
  const [dismissed, setDismissed] = useState<string | null>(null);

  return remindersAt(now)
    .filter(({at, key}) => at <= now && key !== dismissed)
    .map(({kind, key}) => {
      const {title, body} = describeNotice(kind);
      return kind === 'take_break' ? (
        <Banner
          key={kind}
          tone="red"
          icon={LOOKS.pause.icon}
          title={title}
          message={body}
        />
      ) : (
        <Banner
          key={kind}
          {...LOOKS.overtime}
          title={title}
          message={body}
          action={{label: t('home.dismiss'), onPress: () => setDismissed(key)}}
        />
      );
    });
}
