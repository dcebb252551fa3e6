import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import pLimit from 'p-limit';
import {Platform} from 'react-native';
import {displayName} from '../../../app.json';
import type {Cancel} from '../clock';
import type {Notice, Notifications} from '../notifications';
import {clock} from './clock';
import {STATUS_BAR_ICON} from './statusBarIcon';

// Notifee throws on a time that has passed, and iOS counts in whole seconds.
const SHORTEST_DELAY_MS = 2000;
const MOST_LOOKS = 50;

/** Notifee reads a title and a body as HTML on Android. */
function asPlainText(text: string): string {
  return Platform.OS === 'android'
    ? text
        .replace(/[&<>]/g, sign => `&#${sign.charCodeAt(0)};`)
        .replace(/\r?\n/g, '<br>')
    : text;
}

async function compose({id, title, body}: Notice): Promise<Notification> {
  const channelId = await notifee.createChannel({
    id: 'alerts',
    name: displayName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: asPlainText(title),
    body: asPlainText(body),
    android: {
      channelId,
      smallIcon: STATUS_BAR_ICON.name,
      color: STATUS_BAR_ICON.color,
      pressAction: {id: 'default'},
      // Android 7 has no channels to take these two from.
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
    ios: {sound: 'default'},
  };
}

async function isScheduled(id: string): Promise<boolean> {
  return (await notifee.getTriggerNotificationIds()).includes(id);
}

/**
 * On Android, Notifee resolves before it has changed its table of triggers, so
 * the next call could overtake the change, and an alarm with no row shows
 * nothing. It looks without pausing, because timers stall in the background.
 */
async function untilScheduledIs(wanted: boolean, id: string): Promise<void> {
  for (let looks = 0; looks < MOST_LOOKS; looks++) {
    if ((await isScheduled(id)) === wanted) {
      return;
    }
  }
}

export function createNotifications(): Notifications {
  const listeners = new Set<(id: string) => void>();

  async function tellIfShown({type, detail}: Event): Promise<void> {
    const id = detail.notification?.id;
    if (type === EventType.DELIVERED && id) {
      listeners.forEach(listener => listener(id));
    }
  }

  // Notifee wants its one background handler from the very start.
  notifee.onBackgroundEvent(tellIfShown);
  notifee.onForegroundEvent(tellIfShown);

  // Scheduling takes several native calls, which a later cancel must not overtake.
  const inTurn = pLimit(1);
  const timers = new Map<string, Cancel>();

  async function cancel(id: string): Promise<void> {
    timers.get(id)?.();
    if (await isScheduled(id)) {
      await notifee.cancelTriggerNotification(id);
      await untilScheduledIs(false, id);
    }
  }

  async function show(notice: Notice): Promise<void> {
    await cancel(notice.id);
    await notifee.displayNotification(await compose(notice));
  }

  async function showUnlessFired(notice: Notice): Promise<void> {
    if (await isScheduled(notice.id)) {
      await show(notice);
    }
  }

  async function schedule(notice: Notice, at: number): Promise<void> {
    const notification = await compose(notice);
    const {android} = await notifee.getNotificationSettings();
    const exact = android.alarm !== AndroidNotificationSetting.DISABLED;
    const delayMs = at - clock.now();
    if (delayMs < SHORTEST_DELAY_MS) {
      return show(notice);
    }
    timers.get(notice.id)?.();
    // It replaces the trigger of that id, so at no moment is there none.
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      alarmManager: {
        type: exact
          ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    });
    await untilScheduledIs(true, notice.id);
    if (!exact) {
      // An inexact alarm can be an hour late, so a running app does not wait for it.
      timers.set(
        notice.id,
        clock.schedule(delayMs, () => inTurn(showUnlessFired, notice)),
      );
    }
  }

  return {
    show: notice => inTurn(show, notice),
    schedule: (notice, at) => inTurn(schedule, notice, at),
    cancel: id => inTurn(cancel, id),
    dismiss: id => inTurn(() => notifee.cancelDisplayedNotification(id)),
    onShown(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
