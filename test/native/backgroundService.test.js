import {AppRegistry, DeviceEventEmitter, NativeModules} from 'react-native';
import {createBackgroundService} from '../../src/device/native/backgroundService';
import {createPermissions} from '../../src/device/native/permissions';
import {log, moveApp, onAndroid} from './phone';

const {RNBackgroundActions, RNPermissions} = NativeModules;
const notice = {title: 'Day open', body: 'Working'};
const tasks = {};
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((name, provide) => (tasks[name] = () => provide()()));
const backgroundService = createBackgroundService(createPermissions(log), log);

const lastStarted = () => RNBackgroundActions.start.mock.lastCall[0].taskName;

async function serviceComesUp() {
  await jest.advanceTimersByTimeAsync(100);
  tasks[lastStarted()]();
}

beforeEach(() => {
  jest.useFakeTimers();
  moveApp('active');
  RNPermissions.check.mockResolvedValue('granted');
});
afterEach(() => backgroundService.stop());

if (onAndroid) {
  test('starts once as a location service, then only changes its notice', async () => {
    await Promise.all([
      backgroundService.start(notice),
      backgroundService.start({...notice, body: 'Driving'}),
      serviceComesUp(),
    ]);
    expect(RNBackgroundActions.start.mock.calls).toMatchObject([
      [{taskDesc: 'Working', foregroundServiceType: ['location']}],
    ]);
    expect(RNBackgroundActions.updateNotification.mock.calls).toMatchObject([
      [{taskDesc: 'Driving'}],
    ]);
  });

  test('is not stopped before it is up', async () => {
    backgroundService.start(notice);
    const stopped = backgroundService.stop();
    await jest.advanceTimersByTimeAsync(1000);
    expect(RNBackgroundActions.stop).not.toHaveBeenCalled();
    await serviceComesUp();
    await stopped;
    expect(RNBackgroundActions.stop).toHaveBeenCalledTimes(1);
  });

  test('tries again after a start that Android refused in silence', async () => {
    backgroundService.start(notice);
    await jest.advanceTimersByTimeAsync(10_000);
    await Promise.all([backgroundService.start(notice), serviceComesUp()]);
    expect(RNBackgroundActions.start).toHaveBeenCalledTimes(2);
  });

  test('does not start without location, or from the background', async () => {
    RNPermissions.check.mockResolvedValueOnce('denied');
    await backgroundService.start(notice);
    moveApp('background');
    await backgroundService.start(notice);
    expect(RNBackgroundActions.start).not.toHaveBeenCalled();
  });

  test('starts again after the system ended it, and only then', async () => {
    await Promise.all([backgroundService.start(notice), serviceComesUp()]);
    const first = lastStarted();
    DeviceEventEmitter.emit('RNBackgroundActionsEnded', first);
    await Promise.all([backgroundService.start(notice), serviceComesUp()]);
    DeviceEventEmitter.emit('RNBackgroundActionsEnded', first);
    await backgroundService.start(notice);
    expect(RNBackgroundActions.start).toHaveBeenCalledTimes(2);
  });

  describe('brought back after a kill', () => {
    const ended = jest.fn();

    beforeEach(() => {
      moveApp('background');
      tasks.RNBackgroundActionsRestarted().then(ended);
    });

    test('it runs until the open day ends', async () => {
      await backgroundService.start(notice);
      await jest.advanceTimersByTimeAsync(3_600_000);
      expect(ended).not.toHaveBeenCalled();
      await backgroundService.stop();
      expect(ended).toHaveBeenCalled();
    });

    test('it ends when no day is open', async () => {
      await jest.advanceTimersByTimeAsync(60_000);
      expect(ended).toHaveBeenCalled();
    });
  });
} else {
  test('iOS starts no service', async () => {
    await backgroundService.start(notice);
    expect(RNBackgroundActions.start).not.toHaveBeenCalled();
  });

  test('time is asked for, again on each return, until it is given back', () => {
    const giveBack = backgroundService.requestTime();
    ['background', 'active'].forEach(moveApp);
    giveBack();
    ['background', 'active'].forEach(moveApp);
    expect(RNBackgroundActions.start).toHaveBeenCalledTimes(2);
    expect(RNBackgroundActions.stop).toHaveBeenCalledTimes(1);
  });
}
