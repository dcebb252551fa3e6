import {
  asSkipped,
  dueBeforeChange,
  isWorkRecord,
  plateOf,
  type Bind,
} from '@dayhaul/core';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {Banner, Button, Screen} from '../../components';
import {useToast} from '../../context/ToastContext';
import {usePermission} from '../../hooks/usePermission';
import {useRecord} from '../../hooks/useRecord';
import {useAppDispatch, useAppSelector, useMe} from '../../hooks/useStore';
import type {RootScreenProps} from '../routes';
import {startingDayChanged} from '../../redux/locationSlice';
import {selectOpenJourney} from '../../redux/selectors';
import {selectDeletedPlate} from '../../redux/vehicleSelectors';
import {useChecklistNext} from '../Checklist/useChecklistNext';
import {PlateForm} from './components/PlateForm';
import {PlateScanner} from './components/PlateScanner';
import {useConfirmCode} from './useConfirmCode';

export function VehicleBindScreen({
  navigation,
  route,
}: RootScreenProps<'VehicleBind'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const record = useRecord();
  const toast = useToast();
  const {vehicles, templates} = useMe();
  const changing = route.params?.changing;
  const [journey] = useState(useAppSelector(selectOpenJourney));
  const deletedPlate = useAppSelector(
    state => journey && selectDeletedPlate(state, journey.bind),
  );
  const goOn = useChecklistNext();
  const confirmCode = useConfirmCode();
  const camera = usePermission('camera', 'ask');
  const [id] = useState(() => newId());
  const [way, setWay] = useState<'scan' | 'type' | 'camera_fault'>('scan');

  useEffect(() => {
    dispatch(startingDayChanged(true));
    return () => {
      dispatch(startingDayChanged(false));
    };
  }, [dispatch]);

  async function startJourney(bind: Bind): Promise<void> {
    const plate = plateOf(bind, vehicles) ?? t('home.unknownVehicle');
    if (
      changing &&
      journey?.bind &&
      !deletedPlate &&
      plate === plateOf(journey.bind, vehicles)
    ) {
      toast.success(t('bind.unchanged', {plate}));
      return navigation.popTo('DriverTabs');
    }
    const skipped = journey
      ? dueBeforeChange(journey, templates).map(asSkipped)
      : [];
    const items = await (changing
      ? record(
          {type: 'change_vehicle', id, bind, skipped},
          t('bind.changed', {plate}),
        )
      : record({type: 'start_day', id, bind}, t('bind.dayStarted')));
    const start = items?.filter(isWorkRecord).at(-1);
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
        onBind={scanned =>
          confirmCode(scanned).then(bind => bind && startJourney(bind))
        }
        onBack={navigation.goBack}
        onCannotScan={() => setWay('type')}
        onUnavailable={() => setWay('camera_fault')}
      />
    );
  }
  return (
    <PlateForm
      reason={way === 'camera_fault' ? way : undefined}
      submitLabel={t(changing ? 'bind.change' : 'home.startDay')}
      onBind={startJourney}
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
