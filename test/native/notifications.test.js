import notifee, {AlarmType, EventType} from '@notifee/react-native';
import {DeviceEventEmitter, NativeModules} from 'react-native';
import {createNotifications} from '../../src/device/native/notifications';
import {onAndroid} from './phone';

const notice = {id: 'break', title: 'Take a break', body: 'Pull over soon'};
const tray = [];
const alarms = new Map();
let exactAlarms;
let notifications;

// On Android, Notifee deletes a trigger some time after it has resolved.
const toDelete = [];
const finishDeleting = () =>
  toDelete.splice(0).forEach(id => alarms.delete(id));

Object.assign(NativeModules.NotifeeApiModule, {
  displayNotification: async shown => tray.push(shown),
  createTriggerNotification: async ({id}, trigger) => alarms.set(id, trigger),
  async getTriggerNotificationIds() {
    const ids = [...alarms.keys()];
    finishDeleting();
    return ids;
  },
  cancelTriggerNotification: async id => alarms.delete(id),
  cancelAllNotificationsWithIds: async ids => toDelete.push(...ids),
  getNotificationSettings: async () => ({android: {alarm: +exactAlarms}}),
});

const inAMinute = () => Date.now() + 60_000;

beforeEach(() => {
  jest.useFakeTimers();
  tray.length = 0;
  alarms.clear();
  exactAlarms = true;
  notifications = createNotifications();
});

test("a user's text stays text", async () => {
  const typed = {title: 'A & B', body: '<b>5 < 6</b>\n&amp;'};
  await notifications.show({id: 'chat', ...typed});
  expect(tray).toMatchObject([
    onAndroid
      ? {
          title: 'A &#38; B',
          body: '&#60;b&#62;5 &#60; 6&#60;/b&#62;<br>&#38;amp;',
        }
      : typed,
  ]);
});

test('a reminder is an exact alarm that wakes an idle phone', async () => {
  await notifications.schedule(notice, inAMinute());
  expect(tray).toEqual([]);
  expect(alarms.get('break')).toMatchObject({
    timestamp: inAMinute(),
    alarmManager: {type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE},
  });
});

test('an overdue reminder shows at once, in place of the planned one', async () => {
  await notifications.schedule(notice, inAMinute());
  await notifications.schedule(notice, Date.now());
  expect(tray).toMatchObject([notice]);
  expect(alarms.size).toBe(0);
});

test('a cancel right after a schedule wins', async () => {
  await Promise.all([
    notifications.schedule(notice, inAMinute()),
    notifications.cancel('break'),
  ]);
  expect(alarms.size).toBe(0);
});

test('a reminder survives being planned again, also just after a cancel', async () => {
  await notifications.schedule(notice, inAMinute());
  await notifications.schedule(notice, inAMinute());
  await notifications.cancel('break');
  await notifications.schedule(notice, inAMinute());
  finishDeleting();
  expect([...alarms.keys()]).toEqual(['break']);
});

if (onAndroid) {
  test('a tap opens the app', async () => {
    await notifications.show(notice);
    expect(tray[0].android.pressAction.launchActivity).toBe('default');
  });

  describe('without the alarm permission', () => {
    beforeEach(() => {
      exactAlarms = false;
      return notifications.schedule(notice, inAMinute());
    });

    test('a running app shows the reminder on time, once', async () => {
      expect(alarms.get('break').alarmManager.type).toBe(
        AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      );
      await jest.advanceTimersByTimeAsync(60_000);
      expect(tray).toMatchObject([notice]);
      expect(alarms.size).toBe(0);
    });

    test('it does not repeat one that the alarm has shown', async () => {
      alarms.clear();
      await jest.advanceTimersByTimeAsync(60_000);
      expect(tray).toEqual([]);
    });

    test('a reminder that was put off does not show at its old time', async () => {
      await notifications.schedule(notice, inAMinute() + 60_000);
      await jest.advanceTimersByTimeAsync(60_000);
      expect(tray).toEqual([]);
    });
  });
}

test('the app hears of a notice that appears, in the foreground and the background', async () => {
  const register = jest.spyOn(notifee, 'onBackgroundEvent');
  const heard = [];
  const stop = createNotifications().onShown(id => heard.push(id));
  const [inBackground] = register.mock.lastCall;
  const inForeground = event =>
    DeviceEventEmitter.emit('app.notifee.notification-event', event);
  const eventOf = (type, id) => ({type, detail: {notification: {id}}});

  inForeground(eventOf(EventType.DELIVERED, 'break'));
  await inBackground(eventOf(EventType.DELIVERED, 'overtime'));
  await inBackground(eventOf(EventType.PRESS, 'chat'));
  stop();
  await inBackground(eventOf(EventType.DELIVERED, 'chat'));
  expect(heard).toEqual(['break', 'overtime']);
});
