import {DeviceEventEmitter, NativeModules} from 'react-native';
import {createLocation} from '../../src/device/native/location';
import {moveApp, onAndroid} from './phone';

const {RNCGeolocation} = NativeModules;

beforeEach(() => {
  jest.useFakeTimers();
  moveApp('active');
});

describe('location', () => {
  const onFix = jest.fn();
  let location;
  let stop;

  function report(ageMs = 0) {
    DeviceEventEmitter.emit('geolocationDidChange', {
      coords: {latitude: 52.5, longitude: 13.4, accuracy: 8},
      timestamp: Date.now() - ageMs + 0.25,
    });
  }

  beforeEach(() => {
    location = createLocation();
    stop = location.watch(onFix);
  });
  afterEach(() => stop());

  test('asks for fixes while parked, and for background ones on iOS', () => {
    expect(RNCGeolocation.startObserving).toHaveBeenCalledWith(
      expect.objectContaining({distanceFilter: 0, enableHighAccuracy: true}),
    );
    expect(RNCGeolocation.setConfiguration).toHaveBeenCalledWith(
      expect.objectContaining({
        authorizationLevel: 'always',
        skipPermissionRequests: onAndroid,
      }),
    );
  });

  test('passes the first fix on at once and thins a fix a second', () => {
    const at = Date.now();
    for (let second = 0; second < 60; second++) {
      report();
      jest.advanceTimersByTime(1000);
    }
    expect(onFix.mock.calls.flat()).toEqual(
      [0, 25_000, 50_000].map(after => ({
        lat: 52.5,
        lng: 13.4,
        accuracyM: 8,
        at: at + after,
      })),
    );
  });

  test('keeps reporting after the clock is set back', () => {
    report();
    jest.setSystemTime(Date.now() - 3_600_000);
    report();
    expect(onFix).toHaveBeenCalledTimes(2);
  });

  test('an old stamp is satellite time on Android and a cached fix on iOS', () => {
    report(600_000);
    expect(onFix.mock.calls.map(([fix]) => fix.at)).toEqual(
      onAndroid ? [Date.now()] : [],
    );
  });

  test('starts afresh on returning to the foreground, until stopped', () => {
    ['inactive', 'active', 'background', 'active'].forEach(moveApp);
    stop();
    ['background', 'active'].forEach(moveApp);
    report();
    expect(RNCGeolocation.startObserving).toHaveBeenCalledTimes(2);
    expect(RNCGeolocation.stopObserving).toHaveBeenCalledTimes(2);
    expect(onFix).not.toHaveBeenCalled();
  });

  test('only Android needs a new watch after location was switched off', () => {
    DeviceEventEmitter.emit('geolocationError', {code: 2});
    jest.advanceTimersByTime(60_000);
    expect(RNCGeolocation.startObserving).toHaveBeenCalledTimes(
      onAndroid ? 2 : 1,
    );
  });

  test('the GPS runs until its last listener leaves', () => {
    const other = jest.fn();
    const stopOther = location.watch(other);
    stop();
    report();
    expect([onFix.mock.calls.length, other.mock.calls.length]).toEqual([0, 1]);
    stopOther();
    expect(RNCGeolocation.stopObserving).toHaveBeenCalledTimes(1);
  });
});
