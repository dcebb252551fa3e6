import {useTranslation} from 'react-i18next';
import {useDevice} from '../../context/DeviceContext';
import {useConfirm} from '../../context/DialogContext';
import type {PermissionAnswer} from '../../device';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {locationGrantRead} from '../../redux/locationSlice';
import {locationWasExplained} from '../../redux/settingsSlice';

/** Asks for location. Before the first prompt it says what is collected and who sees it. */
export function useAskForLocation(): () => Promise<PermissionAnswer> {
  const {t} = useTranslation();
  const {permissions} = useDevice();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const explained = useAppSelector(state => state.settings.locationExplained);

  return async () => {
    if (!explained && !(await permissions.isGranted('location'))) {
      const understood = await confirm({
        icon: 'location',
        title: t('home.location.title'),
        message: t('home.location.explanation'),
        confirmLabel: t('home.location.proceed'),
        cancelLabel: null,
      });
      if (!understood) {
        return 'denied';
      }
      dispatch(locationWasExplained());
    }
    const answer = await permissions.request('location');
    dispatch(locationGrantRead(answer === 'granted'));
    return answer;
  };
}
