import type {DateTotals, Period} from '@dayhaul/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';
import {LOOKS, Text} from '../../../components';
import {formatDate} from '../../../i18n/format';
import {
  radius,
  space,
  themedStyles,
  typography,
  useTheme,
} from '../../../theme';
import {axisUpTo} from '../chartAxis';

const HEIGHT = 150;
const AXIS_WIDTH = 34;
const BAR_SHARE = 0.6;

/** From the bottom of a bar to its top. */
const PARTS = [
  {
    name: 'worked',
    color: 'activeTab',
    minutes: (ofDate: DateTotals): number =>
      ofDate.workedMin - ofDate.overtimeMin,
  },
  {
    name: 'overtime',
    color: LOOKS.overtime.tone,
    minutes: (ofDate: DateTotals): number => ofDate.overtimeMin,
  },
  {
    name: 'breaks',
    color: 'sun',
    minutes: (ofDate: DateTotals): number => ofDate.breakMin,
  },
] as const;

export function HoursChart({
  byDate,
  period,
}: {
  byDate: DateTotals[];
  period: Period;
}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const slot = width / byDate.length;
  const tallestHours =
    Math.max(...byDate.map(ofDate => ofDate.workedMin + ofDate.breakMin)) / 60;
  const weekly = period === 'week';
  const datesPerLabel = weekly ? 1 : 7;

  return (
    <View
      accessible
      role="img"
      aria-label={t('history.hours.chart')}
      onLayout={({nativeEvent}) =>
        setWidth(nativeEvent.layout.width - AXIS_WIDTH)
      }>
      <View style={styles.plot}>
        {width > 0 && (
          <BarChart
            stackData={byDate.map(ofDate => ({
              stacks: PARTS.map(part => ({
                value: part.minutes(ofDate) / 60,
                color: colors[part.color],
              })),
            }))}
            width={width}
            height={HEIGHT}
            barWidth={slot * BAR_SHARE}
            spacing={slot * (1 - BAR_SHARE)}
            // The chart applies this twice, and half a gap is wanted.
            initialSpacing={(slot * (1 - BAR_SHARE)) / 4}
            endSpacing={0}
            {...axisUpTo(tallestHours)}
            stackBorderTopLeftRadius={space.xs}
            stackBorderTopRightRadius={space.xs}
            formatYLabel={hours =>
              t('history.hours.axis', {hours: Number(hours)})
            }
            yAxisLabelWidth={AXIS_WIDTH}
            yAxisTextStyle={styles.axis}
            yAxisThickness={0}
            xAxisColor={colors.border}
            xAxisLabelsHeight={0}
            rulesColor={colors.border}
            disablePress
            disableScroll
          />
        )}
      </View>
      {/* The chart's own labels are cut to a bar's width, which in a month holds no digit. */}
      <View style={styles.labels}>
        {byDate
          .filter((_, index) => index % datesPerLabel === 0)
          .map(({date}, index) => (
            <Text
              key={date}
              variant="tab"
              color="muted"
              align={weekly ? 'center' : 'left'}
              maxFontSizeMultiplier={1}
              style={{
                flex: Math.min(
                  datesPerLabel,
                  byDate.length - index * datesPerLabel,
                ),
                minWidth: space.lg,
              }}>
              {formatDate(date, weekly ? 'weekday' : 'dayOfMonth')}
            </Text>
          ))}
      </View>
      <View style={styles.legend}>
        {PARTS.map(({name, color}) => (
          <View key={name} style={styles.key}>
            <View style={[styles.dot, {backgroundColor: colors[color]}]} />
            <Text variant="caption" color="muted">
              {t(`history.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  plot: {height: HEIGHT + space.xl, overflow: 'hidden'},
  axis: {...typography.tab, color: colors.muted},
  labels: {flexDirection: 'row', marginLeft: AXIS_WIDTH},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.lg,
    marginTop: space.md,
  },
  key: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  dot: {width: 10, height: 10, borderRadius: radius.round},
}));
