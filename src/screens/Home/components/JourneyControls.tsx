import type {Journey, WorkState} from '@dayhaul/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  Icon,
  LOOKS,
  SwipeToConfirm,
  Text,
  Touchable,
} from '../../../components';
import {radius, size, space, useTheme} from '../../../theme';
import type {Activities} from '../../Actions/useActivities';
import {useSettledAfterTap} from '../../Actions/useSettled';
import {useEndDay} from '../useEndDay';

interface Move {
  to: WorkState;
  label: string;
  make(): void;
}

/** The two likeliest moves from the present state, each in the colour of where it leads. */
export function JourneyControls({
  journey,
  activities: {pick, end},
}: {
  journey: Journey;
  activities: Activities;
}): ReactElement {
  const {t} = useTranslation();
  const {tints} = useTheme();
  const endDay = useEndDay(journey);
  const settled = useSettledAfterTap(journey);
  const {state} = journey;

  const drive: Move = {
    to: 'driving',
    label: t('actions.startDriving'),
    make: () => pick('driving'),
  };
  const pause: Move = {
    to: 'pause',
    label: t('common.state.pause'),
    make: () => pick('pause'),
  };
  const moves: Move[] =
    state === 'working' || state === 'off'
      ? [pause, drive]
      : [
          {to: 'working', label: t(`actions.end.${state}`), make: end},
          state === 'driving' ? pause : drive,
        ];

  return (
    <>
      <View style={styles.moves}>
        {moves.map(({to, label, make}) => {
          const {icon, tone} = LOOKS[to];
          return (
            <Touchable
              key={to}
              aria-label={label}
              aria-busy={!settled}
              disabled={!settled}
              style={[styles.move, {backgroundColor: tints[tone]}]}
              onPress={make}>
              <Icon name={icon} color={tone} />
              <Text
                variant="row"
                weight="bold"
                color={tone}
                style={styles.label}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <SwipeToConfirm
        label={t('home.swipeToEnd')}
        name={t('home.endDay')}
        variant={journey.openTrip ? 'quiet' : 'primary'}
        askOnTap={endDay.askOnTap}
        onConfirm={endDay.now}
      />
      {!journey.openTrip && (
        <Button variant="quiet" style={styles.earlier} {...endDay.earlier} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  moves: {flexDirection: 'row', gap: space.md, marginBottom: space.xs},
  move: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.button,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
  label: {flexShrink: 1},
  earlier: {alignSelf: 'center', marginTop: -space.sm, marginBottom: -space.xs},
});
