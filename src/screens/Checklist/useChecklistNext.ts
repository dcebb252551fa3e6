import {StackActions, useNavigation} from '@react-navigation/native';
import {useSession} from '../../context/SessionContext';
import {selectDueChecklists} from '../../redux/workdaySelectors';

/** Leaves the screen for the checklists that are due for a journey or trip, or else goes back. */
export function useChecklistNext(): (occasionId: string) => void {
  const navigation = useNavigation();
  const {store} = useSession();
  return occasionId => {
    const due = selectDueChecklists(store.getState());
    // The driver may have left during the save, or a double tap has been here already.
    if (navigation.isFocused()) {
      navigation.dispatch(
        due.some(each => each.occasionId === occasionId)
          ? StackActions.replace('Checklist', {occasionId})
          : StackActions.pop(),
      );
    }
  };
}
