import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../hooks/useStore';
import {selectReviewCount, selectUnreadCount} from '../redux/boardSelectors';
import {BoardScreen} from '../screens/Board/BoardScreen';
import {ReviewScreen} from '../screens/Review/ReviewScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {SetupScreen} from '../screens/Setup/SetupScreen';
import type {SupervisorTabRoutes} from '../screens/routes';
import {TabBar, tabOptions} from './TabBar';

const Tabs = createBottomTabNavigator<SupervisorTabRoutes>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

export function SupervisorTabs(): ReactElement {
  const {t} = useTranslation();
  const unread = useAppSelector(selectUnreadCount);
  const toReview = useAppSelector(selectReviewCount);
  return (
    <Tabs.Navigator tabBar={renderTabBar}>
      <Tabs.Screen
        name="Board"
        component={BoardScreen}
        options={tabOptions(t('tabs.board'), 'people', unread)}
      />
      <Tabs.Screen
        name="Review"
        component={ReviewScreen}
        options={tabOptions(t('tabs.review'), 'flag', toReview)}
      />
      <Tabs.Screen
        name="Setup"
        component={SetupScreen}
        options={tabOptions(t('tabs.setup'), 'construct')}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={tabOptions(t('tabs.settings'), 'settings')}
      />
    </Tabs.Navigator>
  );
}
