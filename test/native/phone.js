/* global jest */
import {DeviceEventEmitter, Platform} from 'react-native';

export const onAndroid = Platform.OS === 'android';

export const log = {info: jest.fn(), warn: jest.fn()};

/** Lets every mock's answer arrive. It needs real timers. */
export const settle = () => new Promise(setImmediate);

export function moveApp(state) {
  DeviceEventEmitter.emit('appStateDidChange', {app_state: state});
}
