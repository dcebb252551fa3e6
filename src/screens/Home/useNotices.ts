import {useNavigation} from '@react-navigation/native';
import {useState, type ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {LOOKS, type Banner} from '../../components';
import {useMayWork} from '../../hooks/useMayWork';
import {usePermission} from '../../hooks/usePermission';
import {useAppSelector, useMe} from '../../hooks/useStore';
import {describeNotice} from '../../i18n/describeNotice';
import {selectOpenJourney, selectOutboxStatus} from '../../redux/selectors';
import {selectDueChecklists} from '../../redux/workdaySelectors';
import {selectRemindersAt} from '../../services/scheduleReminders';
import {nameChecklists} from '../Checklist/nameChecklists';
import {useLocationOff} from './useLocationOff';
import {useRefusalNotice} from './useRefusalNotice';

export type Notice = ComponentProps<typeof Banner>;

/** What Home has to tell the driver, the most urgent first. */
export function useNotices(now: number): Notice[] {
  const {t} = useTranslation();
  const onDuty = useAppSelector(state => selectOpenJourney(state) !== null);
  const deactivated = useAppSelector(state => state.profile.deactivated);
  const {takeBreak, overtime} = useReminders(now);
  const storage = useStorageTrouble();
  const refusal = useRefusalNotice(now);
  const checklists = useDueChecklists();
  const location = useLocationOff();
  const notifications = useNotificationsOff();

  const notices: (Notice | false)[] = [
    takeBreak,
    storage,
    refusal,
    deactivated && {tone: 'red', message: t('sync.deactivated.dayOpen')},
    checklists,
    overtime,
    onDuty && location,
    onDuty && notifications,
  ];
  return notices.filter(notice => notice !== false);
}

/** "Take a break" stays until the driver stops. Overtime lasts all day, so it can be put away. */
function useReminders(
  now: number,
): Record<'takeBreak' | 'overtime', Notice | false> {
  const {t} = useTranslation();
  const [dismissed, setDismissed] = useState<string | null>(null);
  const {id} = useMe().profile;
  const remindersAt = useAppSelector(state => selectRemindersAt(state, id));
  const due = remindersAt(now).filter(
    ({at, key}) => at <= now && key !== dismissed,
  );
  const overtime = due.find(({kind}) => kind === 'overtime');
  return {
    takeBreak: due.some(({kind}) => kind === 'take_break') && {
      tone: 'red',
      icon: LOOKS.pause.icon,
      title: describeNotice('take_break').title,
      message: describeNotice('take_break').body,
    },
    overtime: overtime !== undefined && {
      ...LOOKS.overtime,
      title: describeNotice('overtime').title,
      message: describeNotice('overtime').body,
      action: {
        label: t('home.dismiss'),
        onPress: () => setDismissed(overtime.key),
      },
    },
  };
}

function useStorageTrouble(): Notice | false {
  const {t} = useTranslation();
  const unflushed = useAppSelector(
    state => selectOutboxStatus(state).unflushed,
  );
  const crossingRefused = useAppSelector(
    state => state.location.crossingRefused,
  );
  if (crossingRefused) {
    const {title, body} = describeNotice('crossingUnsaved');
    return {tone: 'red', title, message: body};
  }
  return unflushed && {tone: 'red', message: t('storage.unflushed')};
}

/** The way back to a checklist that was left, or cut short by a restart. */
function useDueChecklists(): Notice | false {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const mayWork = useMayWork();
  const due = useAppSelector(selectDueChecklists);
  return (
    due.length > 0 && {
      ...LOOKS.checklist,
      title: t('home.checklistDue.title', {count: due.length}),
      message: nameChecklists(due),
      action: {
        label: t('home.checklistDue.action'),
        onPress: () => mayWork() && navigation.navigate('Checklist'),
      },
    }
  );
}

function useNotificationsOff(): Notice | false {
  const {t} = useTranslation();
  const remindersOn = useAppSelector(state => state.settings.remindersOn);
  const {granted, allow} = usePermission('notifications');
  return (
    remindersOn &&
    granted === false && {
      tone: 'neutral',
      icon: 'notifications-off',
      title: t('home.notifications.offTitle'),
      message: t('home.notifications.off'),
      action: {label: t('home.notifications.allow'), onPress: allow},
    }
  );
}
