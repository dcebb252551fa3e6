import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../context/DialogContext';

/** Asks before a screen with unsaved input is left. Calling the result lifts the guard. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const lifted = useRef(false);

  usePreventRemove(unsaved, async ({data}) => {
    const mayLeave =
      lifted.current ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        icon: 'create',
        destructive: true,
      }));
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    lifted.current = true;
  };
}
