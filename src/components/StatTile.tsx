import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, type Tone} from '../theme';
import {Card} from './Card';
import type {IconName} from './Icon';
import {IconCircle} from './IconCircle';
import {Text} from './Text';

interface StatTileProps {
  label: string;
  value: string;
  icon?: IconName;
  tone?: Tone;
}

/** Shares a row equally with its neighbours. */
export function StatTile({
  label,
  value,
  icon,
  tone,
}: StatTileProps): ReactElement {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={styles.tile}>
      {icon && <IconCircle icon={icon} tone={tone} />}
      <View>
        <Text variant="button" weight="extraBold">
          {value}
        </Text>
        <Text variant="caption" color="muted">
          {label}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flex: 1, gap: space.sm, padding: space.md},
});
