import {DeviceEventEmitter, Platform} from 'react-native';

export const onAndroid = Platform.OS === 'android';

export function moveApp(state) {
  DeviceEventEmitter.emit('appStateDidChange', {app_state: state});
}
