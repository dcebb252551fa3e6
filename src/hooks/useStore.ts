import type {Me} from '@dayhaul/core';
import {useDispatch, useSelector} from 'react-redux';
import type {AppDispatch, RootState} from '../redux/store';

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();

/** The cached profile and company. The navigator shows no screen until there is one. */
export function useMe(): Me {
  const me = useAppSelector(state => state.profile.me);
  if (me === null) {
    throw new Error('The profile has not been loaded');
  }
  return me;
}
