import {NativeModules} from 'react-native';
import {createPermissions} from '../../src/device/native/permissions';
import {log, onAndroid} from './phone';

const {RNPermissions} = NativeModules;
const permissions = createPermissions(log);

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('a camera request that ends %s is %s', async (status, answer) => {
  RNPermissions.request.mockResolvedValue(status);
  expect(await permissions.request('camera')).toBe(answer);
});

test.each([true, false])(
  'location counts only when it is precise: %s',
  async precise => {
    const statusOf = name =>
      name.endsWith('FINE_LOCATION') && !precise ? 'denied' : 'granted';
    RNPermissions.check.mockImplementation(async name => statusOf(name));
    RNPermissions.request.mockResolvedValue(onAndroid ? 'blocked' : 'granted');
    RNPermissions.requestMultiple.mockImplementation(async names =>
      Object.fromEntries(
        names.map(name => [
          name,
          names.length > 1 ? statusOf(name) : 'blocked',
        ]),
      ),
    );
    RNPermissions.checkLocationAccuracy.mockResolvedValue(
      precise ? 'full' : 'reduced',
    );
    expect((await permissions.request('location')) === 'granted').toBe(precise);
    expect(await permissions.isGranted('location')).toBe(precise);
  },
);

test.each(['camera', 'location', 'notifications'])(
  'a call about %s that fails counts as denied',
  async name => {
    for (const call of Object.values(RNPermissions)) {
      call.mockRejectedValue(new Error('no activity'));
    }
    expect(await permissions.isGranted(name)).toBe(false);
    expect(await permissions.request(name)).toBe('denied');
    await permissions.openSettings();
    expect(log.warn).toHaveBeenCalledTimes(3);
  },
);

test("exact alarms are asked for in Android's settings, and need nothing on iOS", async () => {
  RNPermissions.canScheduleExactAlarms.mockResolvedValue(false);
  RNPermissions.openSettings.mockImplementation(async page =>
    RNPermissions.canScheduleExactAlarms.mockResolvedValue(page === 'alarms'),
  );
  expect(await permissions.isGranted('alarms')).toBe(!onAndroid);
  await permissions.request('alarms');
  expect(await permissions.isGranted('alarms')).toBe(true);
});

test('a second prompt waits for the first', async () => {
  let prompting = false;
  async function prompt() {
    if (prompting) {
      return 'blocked';
    }
    prompting = true;
    await new Promise(setImmediate);
    prompting = false;
    return 'granted';
  }
  RNPermissions.request.mockImplementation(prompt);
  RNPermissions.requestNotifications.mockImplementation(async () => ({
    status: await prompt(),
  }));
  expect(
    await Promise.all(['camera', 'notifications'].map(permissions.request)),
  ).toEqual(['granted', 'granted']);
});
