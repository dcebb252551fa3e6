import {weakMapMemoize} from '@reduxjs/toolkit';
import {useSyncExternalStore, type ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {OverlayProvider} from './src/components';
import {DeviceProvider} from './src/context/DeviceContext';
import {
  SessionManagerContext,
  SessionProvider,
  useSessionManager,
} from './src/context/SessionContext';
import type {Device} from './src/device';
import './src/i18n';
import {AuthNavigator} from './src/navigation/AuthNavigator';
import {RootNavigator} from './src/navigation/RootNavigator';
import {
  OpeningScreen,
  StorageUnreadableScreen,
} from './src/screens/Opening/OpeningScreen';
import {SessionManager} from './src/session/sessionManager';
import {ThemeProvider} from './src/theme';

// Android unmounts the screens when the app is swiped away, while the location
// service and the outbox run on. So the session lives outside React, once a device.
const sessionManagerOf = weakMapMemoize((device: Device): SessionManager => {
  const sessions = new SessionManager(device);
  void sessions.resume();
  return sessions;
});

export default function App({device}: {device: Device}): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <DeviceProvider device={device}>
            <SessionManagerContext value={sessionManagerOf(device)}>
              <Screens />
            </SessionManagerContext>
          </DeviceProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Screens(): ReactElement {
  const sessions = useSessionManager();
  const state = useSyncExternalStore(sessions.subscribe, sessions.getState);
  switch (state.phase) {
    case 'opening':
      return <OpeningScreen />;
    case 'unreadable':
      return <StorageUnreadableScreen onRetry={() => sessions.resume()} />;
    case 'signed_out':
      return (
        <OverlayProvider>
          <AuthNavigator />
        </OverlayProvider>
      );
    case 'signed_in':
      return (
        <SessionProvider session={state.session}>
          <OverlayProvider>
            <RootNavigator />
          </OverlayProvider>
        </SessionProvider>
      );
  }
}
