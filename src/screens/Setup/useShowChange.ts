import type {Me} from '@dayhaul/core';
import {useSession} from '../../context/SessionContext';
import {useMe} from '../../hooks/useStore';
import {profileLoaded} from '../../redux/profileSlice';

/** Shows a change that the server has accepted, without waiting for the next copy of the profile. */
export function useShowChange(): (change: (me: Me) => Partial<Me>) => void {
  const {store, refresh} = useSession();
  const {setupVersion} = useMe();
  return change => {
    const {me} = store.getState().profile;
    // Lists that have moved on during the call may hold a newer edit, which would never be sent again.
    if (me && me.setupVersion === setupVersion) {
      store.dispatch(profileLoaded({...me, ...change(me)}));
    }
    refresh();
  };
}
