import 'react-native-get-random-values';
import axios from 'axios';
import {AppRegistry, DeviceEventEmitter, NativeModules} from 'react-native';
import {createNativeDevice} from '../../src/device/native';
import {saveToken} from '../../src/session/savedSession';
import {openSession} from '../../src/session/session';
import {FakeClock} from '../fakes/clock';
import {adapterOver} from '../fakes/http';
import {ANA} from '../fakes/ids';
import {FakeServer} from '../fakes/server';
import {END_DAY, START_DAY} from '../fakes/taps';
import {offline} from '../fakes/wire';
import {moveApp, onAndroid} from './phone';

const {RNBackgroundFetch, RNKeychainManager} = NativeModules;
const headlessTasks = {};
const calls = [];
let network = offline;
let server;
let recordIds;
let scheduledAtLaunch;

jest.mock('../../src/socket/socketIoClient', () => {
  const {MemorySocket} = require('../fakes/socket');
  return {
    createSocketIoClient: ({clock}) =>
      new MemorySocket(clock, null, () => false),
  };
});

/** Resolves with what the server held when the app told the system that it was done. */
function runJob({timeout = false} = {}) {
  const event = {taskId: 'job', timeout};
  return new Promise(resolve => {
    RNBackgroundFetch.finish.mockImplementation(() =>
      resolve(server.itemsOf(ANA).map(({id}) => id)),
    );
    if (onAndroid) {
      headlessTasks.BackgroundFetch()(event);
    } else {
      DeviceEventEmitter.emit('fetch', event);
    }
  });
}

// An earlier run of the app ends a day offline. Then the system starts index.js with no screen.
beforeAll(async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provide) => (headlessTasks[name] = provide));
  // React Navigation's stack uses a deprecated module, which warns on import.
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  NativeModules.AppState.getConstants = () => ({initialAppState: 'background'});
  const device = createNativeDevice();
  server = new FakeServer(new FakeClock());
  axios.defaults.adapter = adapterOver(call => {
    calls.push(call.id);
    return network(call);
  }, device.clock);
  const token = server.issueToken(ANA);
  RNKeychainManager.setGenericPasswordForOptions.mockResolvedValue(true);
  RNKeychainManager.getGenericPasswordForOptions.mockResolvedValue({
    password: token,
  });
  await saveToken(device, token);
  const session = await openSession(device, token, async () => true);
  await session.record(START_DAY);
  await session.record(END_DAY);
  recordIds = session.outbox.entries().map(({id}) => id);
  await session.close();

  require('../../index');
  scheduledAtLaunch = RNBackgroundFetch.configure.mock.calls.length > 0;
}, 600_000);

test('the job alone sends the day and checks it, once there is signal', async () => {
  expect(await runJob()).toEqual([]);
  network = server.answer;
  expect(recordIds).toHaveLength(2);
  expect(await runJob()).toEqual(recordIds);
  expect(calls.slice(calls.lastIndexOf(recordIds[1]))).toContain('POST /check');
});

test('a run that is out of time ends at once', async () => {
  network = () => new Promise(() => {});
  void runJob();
  await runJob({timeout: true});
  expect(RNBackgroundFetch.finish.mock.calls).toEqual([['job']]);
});

test('a launch in the background does not schedule it on Android, where that would end the run', () => {
  expect(scheduledAtLaunch).toBe(!onAndroid);
});

test('opening the app schedules it for any network, and beyond a kill or a reboot', () => {
  moveApp('active');
  expect(RNBackgroundFetch.configure.mock.calls).toMatchObject([
    [
      {
        requiredNetworkType: 1,
        stopOnTerminate: false,
        enableHeadless: true,
        startOnBoot: true,
      },
    ],
  ]);
});
