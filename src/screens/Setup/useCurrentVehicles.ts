import type {Vehicle} from '@dayhaul/core';
import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useOdometersQuery} from '../../api/setup';
import {useAppDispatch, useMe} from '../../hooks/useStore';
import {odometersRead} from '../../redux/profileSlice';

/** Trip ends move the readings without announcing a change, so a screen that shows them asks. */
export function useCurrentVehicles(): Vehicle[] {
  const dispatch = useAppDispatch();
  const {data} = useOdometersQuery(undefined, {
    skip: !useIsFocused(),
    refetchOnMountOrArgChange: true,
  });
  useEffect(() => {
    if (data) {
      dispatch(odometersRead(data.odometers));
    }
  }, [dispatch, data]);
  return useMe().vehicles;
}
