import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components';
import {formatKm} from '../../../i18n/format';
import {OdometerField} from '../../TripEnd/OdometerField';
import type {SheetForms} from '../useSheetForms';

export function TripStartForm({
  control,
  submit,
  reading,
}: SheetForms['odometer'] & {reading: number | null}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <OdometerField
        control={control}
        name="startOdometer"
        label={t('tripEnd.startOdometer')}
        hint={
          reading === null
            ? t('actions.odometer.hint')
            : t('actions.odometer.correctionHint', {reading: formatKm(reading)})
        }
        onSubmitEditing={() => submit()}
      />
      <Button label={t('actions.startDriving')} onPress={submit} />
    </>
  );
}
