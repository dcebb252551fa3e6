import {
  dateIn,
  drivingLeftMs,
  findCurrentJourney,
  HOUR_MS,
  MINUTE_MS,
  type Journey,
  type WorkState,
} from '@dayhaul/core';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, LOOKS, ProgressBar, Text} from '../../../components';
import {useAppSelector, useMe} from '../../../hooks/useStore';
import {useWorkdayNow} from '../../../hooks/useWorkdayNow';
import {formatMinutes, formatMoment, formatTime} from '../../../i18n/format';
import {selectJourneys, selectOutboxStatus} from '../../../redux/selectors';
import {
  radius,
  size,
  space,
  themedStyles,
  useTheme,
  type Tone,
} from '../../../theme';
import {syncLook} from '../../Sync/SyncBadge';
import {StopwatchFace} from './StopwatchFace';
import {ParkedTruck} from './ParkedTruck';
import {Timer} from './Timer';
import {UndoButton} from './UndoButton';

const BREAK_SOON_MS = HOUR_MS / 2;

export function OnDutyCard({
  journey,
  children,
}: PropsWithChildren<{journey: Journey}>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {company, workRule} = useMe();
  const journeys = useAppSelector(selectJourneys);
  const now = useWorkdayNow(1000);
  const elapsedMs = Math.max(0, now - journey.since);
  const leftMs = drivingLeftMs(journey, journeys, workRule, now);
  const toneWhileAllowed = leftMs > BREAK_SOON_MS ? 'blue' : 'amber';

  return (
    <View style={styles.card}>
      <View style={styles.centre}>
        <StopwatchFace elapsedMs={elapsedMs} tone={LOOKS[journey.state].tone} />
        <StateBadge state={journey.state} />
        <Timer elapsedMs={elapsedMs} />
        <View style={styles.since}>
          <Text color="muted" weight="medium">
            {t('home.since', {
              time: formatMoment(journey.since, company.timezone, now),
            })}
          </Text>
          <UndoButton journey={journey} />
        </View>
      </View>
      {journey.state === 'meal' ? (
        <Gauge
          label={t('home.mealTarget')}
          figure={formatMinutes(workRule.mealMin)}
          share={elapsedMs / (workRule.mealMin * MINUTE_MS)}
          tone={elapsedMs < workRule.mealMin * MINUTE_MS ? 'amber' : 'green'}
        />
      ) : (
        <Gauge
          label={t('home.drivingLeft')}
          figure={
            leftMs > 0
              ? formatMinutes(Math.ceil(leftMs / MINUTE_MS))
              : t('home.breakDue')
          }
          share={leftMs / (workRule.maxContinuousDriveMin * MINUTE_MS)}
          tone={leftMs > 0 ? toneWhileAllowed : 'red'}
        />
      )}
      {children}
    </View>
  );
}

export function OffDutyCard({now}: {now: number}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {timezone} = useMe().company;
  const endedAt = useAppSelector(
    state => findCurrentJourney(selectJourneys(state), now)?.endedAt,
  );
  const endedToday =
    endedAt && dateIn(timezone, endedAt) === dateIn(timezone, now)
      ? formatTime(endedAt, timezone)
      : null;
  const status = useAppSelector(selectOutboxStatus);
  const count = status.waiting;

  function words(): {headline: string; hint: string; tone?: Tone} {
    if (endedToday === null) {
      return {headline: t('home.ready'), hint: t('home.readyHint')};
    }
    if (count === 0) {
      return {
        headline: t('home.done'),
        hint: t('home.doneHint', {time: endedToday}),
      };
    }
    const hint =
      count > status.sendable ? 'home.unsent.stuck' : 'home.unsent.safe';
    return {
      headline: t('home.unsent.title', {count}),
      hint: t(hint, {time: endedToday}),
      tone: syncLook(status).tone,
    };
  }

  const {headline, hint, tone} = words();
  return (
    <View style={styles.card}>
      <View style={[styles.centre, styles.offDuty]}>
        <StateBadge state="off" />
        <ParkedTruck dusk={endedToday !== null} />
        <Text variant="headline" align="center" color={tone}>
          {headline}
        </Text>
        <Text color="muted" align="center">
          {hint}
        </Text>
      </View>
    </View>
  );
}

function StateBadge({state}: {state: WorkState}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {tints} = useTheme();
  const {icon, tone} = LOOKS[state];
  const name = t(`common.state.${state}`);
  return (
    <View
      accessible
      role="heading"
      aria-label={t('home.state', {state: name})}
      style={[styles.badge, {backgroundColor: tints[tone]}]}>
      <Icon name={icon} color={tone} />
      <Text variant="title" weight="extraBold" color={tone}>
        {name}
      </Text>
    </View>
  );
}

interface GaugeProps {
  label: string;
  figure: string;
  share: number;
  tone: Tone;
}

function Gauge({label, figure, share, tone}: GaugeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.gauge}>
      <View style={styles.gaugeWords}>
        <Text color="muted" weight="medium">
          {label}
        </Text>
        <Text color={tone} weight="bold">
          {figure}
        </Text>
      </View>
      <ProgressBar label={label} value={share} color={tone} />
    </View>
  );
}

const useStyles = themedStyles(({colors, shadows}) => ({
  card: {
    flexGrow: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.hero,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.round,
  },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.md,
  },
  since: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: space.xs,
    minHeight: size.target,
    marginVertical: -space.md,
  },
  offDuty: {paddingHorizontal: space.lg, paddingVertical: space.lg},
  gauge: {gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg},
  gaugeWords: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
}));
