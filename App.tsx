import {useSyncExternalStore, type ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {OverlayProvider} from './src/components';
import {DeviceContext} from './src/context/DeviceContext';
import {
  SessionManagerContext,
  SessionProvider,
  useSessionManager,
} from './src/context/SessionContext';
import type {Device} from './src/device';
import './src/i18n';
import {AuthNavigator} from './src/navigation/AuthNavigator';
import {RootNavigator} from './src/navigation/RootNavigator';
import {ErrorBoundary} from './src/screens/Opening/ErrorBoundary';
import {
  OpeningScreen,
  StorageUnreadableScreen,
} from './src/screens/Opening/OpeningScreen';
import type {SessionManager} from './src/app/sessionManager';
import {ThemeProvider} from './src/theme';

interface AppProps {
  device: Device;
  /** It lives outside React, since the outbox and the background job run with no screen mounted. */
  sessions: SessionManager;
}

export default function App({device, sessions}: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <DeviceContext value={device}>
            <SessionManagerContext value={sessions}>
              <ErrorBoundary log={device.log}>
                <Screens />
              </ErrorBoundary>
            </SessionManagerContext>
          </DeviceContext>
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
