import {AppState, type AppStateStatus} from 'react-native';
import type {Lifecycle} from '../system';
import {onlyChanges} from './onlyChanges';

// iOS says "inactive" under a permission prompt, with the app still on screen.
const isOnScreen = (state: AppStateStatus): boolean => state !== 'background';

export const lifecycle: Lifecycle = {
  isInForeground: () => isOnScreen(AppState.currentState),
  subscribe(onChange) {
    const report = onlyChanges(onChange, lifecycle.isInForeground());
    const subscription = AppState.addEventListener('change', state =>
      report(isOnScreen(state)),
    );
    return () => subscription.remove();
  },
};
