import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Text, Touchable} from '../../components';
import {radius, size, space, themedStyles} from '../../theme';
import {ActionSheet} from './ActionSheet';
import {useActivities} from './useActivities';

/** The raised button in the middle of the tab bar, and the sheet that it opens. */
export function ActionsButton(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const activities = useActivities();
  return (
    <>
      <Touchable
        aria-label={t('tabs.actions')}
        style={styles.button}
        onPress={() => activities.open('menu')}>
        <View style={styles.disc}>
          <Icon name="add" size={30} color="white" />
        </View>
        <Text variant="tab" color="muted" numberOfLines={1}>
          {t('tabs.actions')}
        </Text>
      </Touchable>
      <ActionSheet activities={activities} />
    </>
  );
}

const useStyles = themedStyles(({colors, shadows}) => ({
  button: {
    alignItems: 'center',
    gap: 2,
    marginTop: -space.md,
    paddingBottom: space.sm,
  },
  disc: {
    width: size.target + space.xs,
    height: size.target + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
    boxShadow: shadows.button,
  },
}));
