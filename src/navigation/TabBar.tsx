import type {
  BottomTabBarProps,
  BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Text, Touchable, type IconName} from '../components';
import {radius, space, themedStyles} from '../theme';

/** Icons that have an outline twin, for when the tab is not the active one. */
type TabIcon = {
  [Name in IconName]: `${Name}-outline` extends IconName ? Name : never;
}[IconName];

export function tabOptions(
  title: string,
  icon: TabIcon,
  badgeCount = 0,
): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    tabBarBadge: badgeCount,
    tabBarIcon: ({focused}) =>
      focused ? (
        <Icon name={icon} size={28} color="activeTab" />
      ) : (
        <Icon name={`${icon}-outline`} size={24} color="muted" />
      ),
  };
}

const MOST_COUNTED = 99;

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  middle,
}: BottomTabBarProps & {middle?: ReactNode}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();

  const tabs = state.routes.map((route, index) => {
    const {
      title = route.name,
      tabBarIcon,
      tabBarBadge,
    } = descriptors[route.key].options;
    const focused = index === state.index;
    const count = Number(tabBarBadge);
    const open = (): void => {
      navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      navigation.navigate(route.name);
    };
    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={focused}
        aria-label={count > 0 ? t('tabs.withBadge', {title, count}) : title}
        style={styles.tab}
        onPress={open}>
        {focused && <View style={styles.marker} />}
        <View style={styles.icon}>
          {tabBarIcon?.({focused, color: '', size: 0})}
          {count > 0 && (
            <View style={styles.badge}>
              <Text
                variant="tab"
                color="white"
                numberOfLines={1}
                maxFontSizeMultiplier={1}>
                {count > MOST_COUNTED ? `${MOST_COUNTED}+` : count}
              </Text>
            </View>
          )}
        </View>
        <Text
          variant="tab"
          color={focused ? 'activeTab' : 'muted'}
          numberOfLines={1}>
          {title}
        </Text>
      </Touchable>
    );
  });

  const half = middle ? tabs.length / 2 : tabs.length;
  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.slice(0, half)}
      </View>
      {middle && (
        <>
          <View style={styles.middle}>{middle}</View>
          <View role="tablist" style={styles.tabs}>
            {tabs.slice(half)}
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors, shadows}) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  tabs: {flex: 2, flexDirection: 'row'},
  middle: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 10,
    paddingBottom: space.sm,
  },
  marker: {
    position: 'absolute',
    top: 0,
    width: 20,
    height: 3,
    borderRadius: radius.round,
    backgroundColor: colors.activeTab,
  },
  icon: {width: 60, height: 30, alignItems: 'center', justifyContent: 'center'},
  badge: {
    position: 'absolute',
    top: -space.xs,
    left: 32,
    minWidth: 18,
    height: 18,
    paddingHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
}));
