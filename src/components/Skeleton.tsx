import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type DimensionValue} from 'react-native';
import {radius, space, themedStyles} from '../theme';
import {Card} from './Card';
import {Pulse} from './Pulse';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  round?: boolean;
}

export function Skeleton({
  height,
  width = '100%',
  round = false,
}: SkeletonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pulse style={[styles.block, round && styles.round, {width, height}]} />
  );
}

/** Stands in for a list of cards while it loads. */
export function SkeletonRows({count = 4}: {count?: number}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.rows}>
      {Array.from({length: count}, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={40} height={40} round />
          <View style={styles.lines}>
            <Skeleton width="60%" height={14} />
            <Skeleton width="35%" height={10} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  block: {borderRadius: radius.small, backgroundColor: colors.border},
  round: {borderRadius: radius.round},
  rows: {gap: space.md},
  row: {flexDirection: 'row', alignItems: 'center'},
  lines: {flex: 1, gap: space.sm},
}));
