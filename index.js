// First, because uuid needs crypto.getRandomValues and Hermes has none.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import App from './App';
import {name} from './app.json';
import {createNativeDevice} from './src/device/native';
import {registerBackgroundJob} from './src/device/native/backgroundJob';
import {runBackgroundJob} from './src/app/backgroundJob';
import {SessionManager} from './src/app/sessionManager';

const device = createNativeDevice();
const sessions = new SessionManager(device);
void sessions.resume();
registerBackgroundJob(() => runBackgroundJob(sessions), device.log);

function Dayhaul() {
  return <App device={device} sessions={sessions} />;
}

AppRegistry.registerComponent(name, () => Dayhaul);
