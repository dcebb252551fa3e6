import {createContext} from 'react';
import type {Device} from '../device';
import {useProvided} from './useProvided';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  return useProvided(DeviceContext, 'DeviceContext');
}
