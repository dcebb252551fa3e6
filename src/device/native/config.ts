import {Platform} from 'react-native';
import Config from 'react-native-config';

/** Reads the settings that the native build took from `.env`. */
export function readConfig(): {serverUrl: string; hasMapsKey: boolean} {
  const serverUrl = (Config.SERVER_URL ?? '').trim().replace(/\/+$/, '');
  if (!/^https?:\/\/[^\s/?#]+$/.test(serverUrl)) {
    throw new Error(
      `SERVER_URL is "${serverUrl}". Set it in .env to the server's origin, like https://dayhaul.example.com, and build the app again.`,
    );
  }
  const mapsKey =
    Platform.OS === 'android'
      ? Config.GOOGLE_MAPS_ANDROID_KEY
      : Config.GOOGLE_MAPS_IOS_KEY;
  return {serverUrl, hasMapsKey: Boolean(mapsKey?.trim())};
}
