import type {ChecklistMoment} from '@dayhaul/core';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useMe} from '../../hooks/useStore';

/** Leaves the screen for the moment's checklist if the company has one, or else goes back. */
export function useChecklistNext(
  moment: ChecklistMoment,
): (occasionId: string) => void {
  const navigation = useNavigation();
  const {templates} = useMe();
  return occasionId => {
    // The driver may have left during the save, or a double tap has been here already.
    if (navigation.isFocused()) {
      navigation.dispatch(
        templates.some(template => template.moment === moment)
          ? StackActions.replace('Checklist', {occasionId})
          : StackActions.pop(),
      );
    }
  };
}
