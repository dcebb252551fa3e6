import {ACTIVITIES, isBreak, type WorkState} from '@dayhaul/core';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconCircle, LOOKS, Text, Touchable} from '../../../components';
import {radius, space, useTheme} from '../../../theme';
import type {Activities} from '../useActivities';

const CHOICES = [...ACTIVITIES, 'working'] as const;
const GROUPS = [
  ['actions.work', CHOICES.filter(choice => !isBreak(choice))],
  ['actions.breaks', CHOICES.filter(isBreak)],
] as const;

export function ActivityMenu({
  state,
  activities,
}: {
  state: WorkState;
  activities: Activities;
}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();

  function renderChoice(choice: (typeof CHOICES)[number]): ReactElement {
    const look = LOOKS[choice];
    const current = choice === state;
    const label =
      choice === 'driving' && !current
        ? t('actions.startDriving')
        : t(`common.state.${choice}`);
    return (
      <Touchable
        key={choice}
        aria-label={label}
        accessibilityHint={current ? t('actions.current') : undefined}
        style={[
          styles.choice,
          {borderColor: current ? colors[look.tone] : colors.card},
        ]}
        onPress={() =>
          choice === 'working' ? activities.end() : activities.pick(choice)
        }>
        <IconCircle {...look} size={54} />
        <Text weight={current ? 'bold' : 'semiBold'} align="center">
          {label}
        </Text>
      </Touchable>
    );
  }

  return GROUPS.map(([title, choices]) => (
    <View key={title} role="group" aria-label={t(title)} style={styles.group}>
      <Text role="heading" variant="section" color="muted">
        {t(title)}
      </Text>
      <View style={styles.grid}>{choices.map(renderChoice)}</View>
    </View>
  ));
}

const styles = StyleSheet.create({
  group: {gap: space.xs},
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  choice: {
    width: '33.3%',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    borderWidth: 2,
    borderRadius: radius.card,
  },
});
