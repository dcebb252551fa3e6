import {useSession} from '../../context/SessionContext';
import {profileLoaded, type Me} from '../../redux/profileSlice';

/** Shows a change that the server has accepted, without waiting for the next copy of the profile. */
export function useShowChange(): (change: (me: Me) => Partial<Me>) => void {
  const {store, refresh} = useSession();
  return change => {
    const {me} = store.getState().profile;
    if (me) {
      store.dispatch(profileLoaded({...me, ...change(me)}));
    }
    refresh();
  };
}
