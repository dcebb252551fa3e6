import {canTakeBack, type Journey} from '@dayhaul/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components';
import {useDevice} from '../../../context/DeviceContext';
import {useRecord} from '../../../hooks/useRecord';
import {readClock} from '../../../utils/readClock';
import {useSettledAfterTap} from '../../Actions/useSettled';

/** Shows for as long as the last activity or trip end can be taken back. */
export function UndoButton({journey}: {journey: Journey}): ReactNode {
  const {t} = useTranslation();
  const {clock} = useDevice();
  const record = useRecord();
  const settled = useSettledAfterTap(journey);
  const {lastTap} = journey;
  if (!lastTap || !canTakeBack(lastTap.made, readClock(clock))) {
    return null;
  }

  const {type, recordIds} = lastTap;
  const name = t(
    type === 'trip_end' ? 'common.itemKind.trip_end' : `common.state.${type}`,
  );
  return (
    <Button
      variant="quiet"
      icon="arrow-undo"
      label={t(
        type === 'trip_end' ? 'home.undo.tripEnd' : 'home.undo.activity',
      )}
      disabled={!settled}
      onPress={() =>
        record(
          {type: 'undo', recordId: recordIds[0]},
          t('home.undo.done', {name}),
        )
      }
    />
  );
}
