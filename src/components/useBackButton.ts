import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While `active`, Android's back button calls `onBack` instead of leaving the screen. */
export function useBackButton(active: boolean, onBack: () => void): void {
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    if (active && Platform.OS === 'android') {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        handle();
        return true;
      });
      return () => listener.remove();
    }
  }, [active]);
}
