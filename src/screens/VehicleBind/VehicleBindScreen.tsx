import {isWorkRecord, type Bind} from '@dayhaul/core';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {Banner, Button, Screen} from '../../components';
import {usePermission} from '../../hooks/usePermission';
import {useRecord} from '../../hooks/useRecord';
import {useAppDispatch} from '../../hooks/useStore';
import type {RootScreenProps} from '../../navigation/routes';
import {startingDayChanged} from '../../redux/locationSlice';
import {useChecklistNext} from '../Checklist/useChecklistNext';
import {PlateForm} from './components/PlateForm';
import {PlateScanner} from './components/PlateScanner';

export function VehicleBindScreen({
  navigation,
}: RootScreenProps<'VehicleBind'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const record = useRecord();
  const goOn = useChecklistNext('start_day');
  const camera = usePermission('camera', 'ask');
  const [id] = useState(() => newId());
  const [way, setWay] = useState<'scan' | 'type' | 'camera_fault'>('scan');

  useEffect(() => {
    dispatch(startingDayChanged(true));
    return () => {
      dispatch(startingDayChanged(false));
    };
  }, [dispatch]);

  async function startDay(bind: Bind): Promise<void> {
    const items = await record(
      {type: 'start_day', id, bind},
      t('bind.dayStarted'),
    );
    const start = items?.find(isWorkRecord);
    if (start) {
      goOn(start.payload.journeyId);
    }
  }

  if (camera.granted === null) {
    return <Screen title={t('bind.scanTitle')} onBack={navigation.goBack} />;
  }
  if (camera.granted && way === 'scan') {
    return (
      <PlateScanner
        onBind={startDay}
        onBack={navigation.goBack}
        onCannotScan={() => setWay('type')}
        onUnavailable={() => setWay('camera_fault')}
      />
    );
  }
  return (
    <PlateForm
      reason={way === 'camera_fault' ? way : undefined}
      onBind={startDay}
      onBack={navigation.goBack}>
      {!camera.granted && (
        <Banner
          icon="camera"
          message={t('bind.cameraDenied')}
          action={{label: t('bind.allowCamera'), onPress: camera.allow}}
        />
      )}
      {way === 'camera_fault' && (
        <Banner tone="amber" icon="camera" message={t('bind.cameraBroken')} />
      )}
      {camera.granted && (
        <Button
          small
          variant="secondary"
          icon="qr-code"
          label={t('bind.scan')}
          onPress={() => setWay('scan')}
        />
      )}
    </PlateForm>
  );
}
