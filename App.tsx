import {weakMapMemoize} from '@reduxjs/toolkit';
import {useSyncExternalStore, type ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {OverlayProvider} from './src/components';
import {DeviceProvider} from './src/context/DeviceContext';
import {GateContext, SessionProvider} from './src/context/SessionContext';
import type {Device} from './src/device';
import './src/i18n';
import {AuthNavigator} from './src/navigation/AuthNavigator';
import {RootNavigator} from './src/navigation/RootNavigator';
import {
  OpeningScreen,
  StorageUnreadableScreen,
} from './src/screens/Opening/OpeningScreen';
import {Gate} from './src/session/gate';
import {ThemeProvider} from './src/theme';

// Android unmounts the screens when the app is swiped away, while the location
// service and the outbox run on. So the session lives outside React, once a device.
const gateOf = weakMapMemoize((device: Device): Gate => {
  const gate = new Gate(device);
  void gate.resume();
  return gate;
});

export default function App({device}: {device: Device}): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <DeviceProvider device={device}>
            <Screens gate={gateOf(device)} />
          </DeviceProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Screens({gate}: {gate: Gate}): ReactElement {
  const state = useSyncExternalStore(gate.subscribe, gate.getState);
  switch (state.phase) {
    case 'opening':
      return <OpeningScreen />;
    case 'unreadable':
      return <StorageUnreadableScreen onRetry={() => gate.resume()} />;
    case 'signed_out':
      return (
        <GateContext value={gate}>
          <OverlayProvider>
            <AuthNavigator />
          </OverlayProvider>
        </GateContext>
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
