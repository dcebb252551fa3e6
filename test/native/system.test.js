import 'react-native-get-random-values';
import {AppRegistry, DeviceEventEmitter, NativeModules} from 'react-native';
import Config from 'react-native-config';
import {createNativeDevice} from '../../src/device/native';
import {moveApp, onAndroid} from './phone';

const {Passkey, RNHapticFeedback, RNShare} = NativeModules;
const MAPS_KEY = `GOOGLE_MAPS_${onAndroid ? 'ANDROID' : 'IOS'}_KEY`;

// Each device registers the same task, which React Native warns of.
jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});

function deviceWith(settings) {
  Object.assign(Config, {SERVER_URL: 'https://dayhaul.test'}, settings);
  return createNativeDevice();
}

describe('settings', () => {
  test("the server's address loses a trailing slash", () => {
    expect(deviceWith({SERVER_URL: 'https://a.test:8443/ '}).serverUrl).toBe(
      'https://a.test:8443',
    );
  });

  test.each([undefined, 'a.test', 'https://a.test/api'])(
    'SERVER_URL=%s stops the app and names the setting',
    SERVER_URL => {
      expect(() => deviceWith({SERVER_URL})).toThrow(/SERVER_URL.*\.env/);
    },
  );

  test('there is a map only with a key', () => {
    expect(deviceWith({[MAPS_KEY]: 'key'}).SiteMap).not.toBeNull();
    expect(deviceWith({[MAPS_KEY]: ''}).SiteMap).toBeNull();
  });
});

test('the network reports changes only, and probes no server but ours', async () => {
  jest.useFakeTimers();
  fetch.mockResolvedValue({ok: true});
  const onChange = jest.fn();
  const stop = deviceWith().network.subscribe(onChange);
  for (const type of ['none', 'cellular', 'cellular', 'none']) {
    await jest.advanceTimersByTimeAsync(1000);
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
      type,
      isConnected: type !== 'none',
    });
  }
  stop();
  expect(onChange.mock.calls.flat()).toEqual([false, true, false]);
  expect(new Set(fetch.mock.calls.map(([url]) => url))).toEqual(
    new Set(['https://dayhaul.test/health']),
  );
});

test('the app is in the foreground under a system prompt', () => {
  const onChange = jest.fn();
  const stop = deviceWith().lifecycle.subscribe(onChange);
  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(moveApp);
  stop();
  expect(onChange.mock.calls.flat()).toEqual([false, true]);
});

test('a shared image gets one extension and a name that is no path', async () => {
  RNShare.open.mockResolvedValue({success: false});
  await deviceWith().sharing.sharePng('AAAA\nBBBB\n', 'AB/123');
  expect(RNShare.open.mock.lastCall[0]).toMatchObject(
    onAndroid
      ? {filename: 'AB-123', url: 'data:image/png;base64,AAAABBBB'}
      : {filenames: ['AB-123.png'], urls: ['data:image/png;base64,AAAABBBB']},
  );
});

test.each(['create', 'get'])(
  'passkeys: %s gives a credential, null on cancel, or an error',
  async ceremony => {
    const run = () => deviceWith().passkeys[ceremony]({challenge: 'abc'});
    Passkey[ceremony]
      .mockResolvedValueOnce('{"id":"key"}')
      .mockRejectedValueOnce({code: 'UserCancelled'})
      .mockRejectedValueOnce({code: 'NoCredentials'});
    expect(await run()).toEqual({id: 'key'});
    expect(await run()).toBeNull();
    await expect(run()).rejects.toBeInstanceOf(Error);
  },
);

test('the phone is labelled by its id and model', async () => {
  expect(await deviceWith().identity.describe()).toEqual({
    id: 'phone-1',
    model: 'Pixel 8',
  });
});

test('each feel is a haptic of its own', () => {
  ['tap', 'success', 'error'].forEach(deviceWith().haptics.play);
  expect(RNHapticFeedback.trigger.mock.calls.map(([type]) => type)).toEqual([
    'impactLight',
    'notificationSuccess',
    'notificationError',
  ]);
});
