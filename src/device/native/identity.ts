import {getModel, getUniqueId} from 'react-native-device-info';
import type {Identity} from '../identity';

export const identity: Identity = {
  describe: async () => ({id: await getUniqueId(), model: getModel()}),
};
