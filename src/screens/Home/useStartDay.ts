import {useNavigation} from '@react-navigation/native';
import {useDevice} from '../../context/DeviceContext';
import {useAskForLocation} from './useAskForLocation';

/** Asks for what a day uses, and opens Vehicle Bind whatever the answers are. */
export function useStartDay(): () => Promise<void> {
  const navigation = useNavigation();
  const {permissions} = useDevice();
  const askForLocation = useAskForLocation();
  return async () => {
    await askForLocation();
    await permissions.request('notifications');
    navigation.navigate('VehicleBind');
  };
}
