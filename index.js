// First, because uuid needs crypto.getRandomValues and Hermes has none.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import App from './App';
import {name} from './app.json';
import {createNativeDevice} from './src/device/native';

const device = createNativeDevice();

function Dayhaul() {
  return <App device={device} />;
}

AppRegistry.registerComponent(name, () => Dayhaul);
