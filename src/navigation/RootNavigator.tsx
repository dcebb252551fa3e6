import {createStackNavigator} from '@react-navigation/stack';
import type {ReactElement} from 'react';
import {ConnectionPill} from '../components';
import {useAppSelector} from '../hooks/useStore';
import {
  selectOnline,
  selectOpenJourney,
  selectOutboxStatus,
} from '../redux/selectors';
import {HoursScreen} from '../screens/Hours/HoursScreen';
import {AdjustmentScreen} from '../screens/Adjustment/AdjustmentScreen';
import {ChecklistScreen} from '../screens/Checklist/ChecklistScreen';
import {DriverChatScreen} from '../screens/Chat/DriverChatScreen';
import {EarlierEndScreen} from '../screens/EarlierEnd/EarlierEndScreen';
import {FirstProfileScreen} from '../screens/Opening/OpeningScreen';
import {PhonesScreen} from '../screens/Phones/PhonesScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {InviteFormScreen} from '../screens/Setup/InviteFormScreen';
import {PeopleScreen} from '../screens/Setup/PeopleScreen';
import {RenameScreen} from '../screens/Setup/RenameScreen';
import {SiteFormScreen} from '../screens/Setup/SiteFormScreen';
import {SitesScreen} from '../screens/Setup/SitesScreen';
import {TemplateFormScreen} from '../screens/Setup/TemplateFormScreen';
import {TemplatesScreen} from '../screens/Setup/TemplatesScreen';
import {VehicleScreen} from '../screens/Setup/VehicleScreen';
import {VehicleFormScreen} from '../screens/Setup/VehicleFormScreen';
import {VehiclesScreen} from '../screens/Setup/VehiclesScreen';
import {WorkRulesScreen} from '../screens/Setup/WorkRulesScreen';
import {DeactivatedScreen} from '../screens/Sync/DeactivatedScreen';
import {SigningOutScreen} from '../screens/Sync/SigningOutScreen';
import {SyncScreen} from '../screens/Sync/SyncScreen';
import {DateTimelineScreen} from '../screens/Timeline/TimelineScreen';
import {TripEndScreen} from '../screens/TripEnd/TripEndScreen';
import {VehicleBindScreen} from '../screens/VehicleBind/VehicleBindScreen';
import {DriverTabs} from './DriverTabs';
import type {RootRoutes} from '../screens/routes';
import {SupervisorTabs} from './SupervisorTabs';
import {STACK_OPTIONS, ThemedNavigation} from './ThemedNavigation';

const Stack = createStackNavigator<RootRoutes>();

// On iOS the swipe back starts at the same edge as a swipe to confirm.
const NO_SWIPE_BACK = {gestureEnabled: false};

export function RootNavigator(): ReactElement {
  const online = useAppSelector(selectOnline);
  return (
    <ConnectionPill visible={!online}>
      <SessionScreens />
    </ConnectionPill>
  );
}

function SessionScreens(): ReactElement {
  const role = useAppSelector(state => state.profile.me?.profile.role);
  const signingOut = useAppSelector(
    state => selectOutboxStatus(state).logoutQueued,
  );
  // A deactivated driver may still end an open day, since those hours are owed.
  const shutOut = useAppSelector(
    state => state.profile.deactivated && selectOpenJourney(state) === null,
  );

  if (signingOut) {
    return <SigningOutScreen />;
  }
  if (shutOut) {
    return <DeactivatedScreen />;
  }
  if (!role) {
    return <FirstProfileScreen />;
  }
  return (
    <ThemedNavigation>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {role === 'driver' ? (
          <Stack.Group>
            <Stack.Screen name="DriverTabs" component={DriverTabs} />
            <Stack.Screen name="VehicleBind" component={VehicleBindScreen} />
            <Stack.Screen name="Checklist" component={ChecklistScreen} />
            <Stack.Screen
              name="TripEnd"
              component={TripEndScreen}
              options={NO_SWIPE_BACK}
            />
            <Stack.Screen name="EarlierEnd" component={EarlierEndScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
          </Stack.Group>
        ) : (
          <Stack.Group>
            <Stack.Screen name="SupervisorTabs" component={SupervisorTabs} />
            <Stack.Screen name="DriverChat" component={DriverChatScreen} />
            <Stack.Screen name="Adjustment" component={AdjustmentScreen} />
            <Stack.Screen name="Phones" component={PhonesScreen} />
            <Stack.Screen name="Vehicles" component={VehiclesScreen} />
            <Stack.Screen name="Vehicle" component={VehicleScreen} />
            <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
            <Stack.Screen name="Templates" component={TemplatesScreen} />
            <Stack.Screen name="TemplateForm" component={TemplateFormScreen} />
            <Stack.Screen name="Sites" component={SitesScreen} />
            <Stack.Screen name="SiteForm" component={SiteFormScreen} />
            <Stack.Screen name="People" component={PeopleScreen} />
            <Stack.Screen name="InviteForm" component={InviteFormScreen} />
            <Stack.Screen name="Rename" component={RenameScreen} />
            <Stack.Screen name="WorkRules" component={WorkRulesScreen} />
          </Stack.Group>
        )}
        <Stack.Screen name="Sync" component={SyncScreen} />
        <Stack.Screen name="DateTimeline" component={DateTimelineScreen} />
        <Stack.Screen name="Hours" component={HoursScreen} />
      </Stack.Navigator>
    </ThemedNavigation>
  );
}
