import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../context/SessionContext';
import {useAppSelector} from '../hooks/useStore';
import {selectUnseenByDriver} from '../redux/chatSlice';
import {ActionsButton} from '../screens/Actions/ActionsButton';
import {ChatScreen} from '../screens/Chat/ChatScreen';
import {HomeScreen} from '../screens/Home/HomeScreen';
import {TimelineScreen} from '../screens/Timeline/TimelineScreen';
import {VisitsScreen} from '../screens/Visits/VisitsScreen';
import type {DriverTabRoutes} from '../screens/routes';
import {TabBar, tabOptions} from './TabBar';

const Tabs = createBottomTabNavigator<DriverTabRoutes>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} middle={<ActionsButton />} />
);

export function DriverTabs(): ReactElement {
  const {t} = useTranslation();
  const {userId} = useSession();
  const unread = useAppSelector(
    state => selectUnseenByDriver(state, userId).length,
  );
  return (
    <Tabs.Navigator tabBar={renderTabBar}>
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={tabOptions(t('tabs.home'), 'home')}
      />
      <Tabs.Screen
        name="Visits"
        component={VisitsScreen}
        options={tabOptions(t('tabs.visits'), 'location')}
      />
      <Tabs.Screen
        name="Timeline"
        component={TimelineScreen}
        options={tabOptions(t('tabs.timeline'), 'time')}
      />
      <Tabs.Screen
        name="Chat"
        component={ChatScreen}
        options={tabOptions(t('tabs.chat'), 'chatbubble', unread)}
      />
    </Tabs.Navigator>
  );
}
