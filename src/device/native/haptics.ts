import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../system';

const EFFECTS = {
  tap: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {play: feel => trigger(EFFECTS[feel])};
