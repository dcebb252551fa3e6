import type {NavigatorScreenParams} from '@react-navigation/native';
import type {StackScreenProps} from '@react-navigation/stack';
import type {SetupRoutes} from './Setup/routes';

/** A driver whom a supervisor has opened from the board. */
export interface WatchedDriver {
  driverId: string;
  fullName: string;
}

export type DriverTabRoutes = {
  Home: undefined;
  Visits: undefined;
  Timeline: undefined;
  Chat: undefined;
};

export type SupervisorTabRoutes = {
  Board: undefined;
  Review: undefined;
  Setup: undefined;
  Settings: undefined;
};

export type RootRoutes = SetupRoutes & {
  DriverTabs: NavigatorScreenParams<DriverTabRoutes> | undefined;
  VehicleBind: {changing: true} | undefined;
  /** With the id of a journey or a trip, only the checklists due for that. */
  Checklist: {occasionId: string} | undefined;
  TripEnd: undefined;
  EarlierEnd: undefined;

  Settings: undefined;
  Sync: undefined;
  Hours: {driver?: WatchedDriver; date?: string} | undefined;
  DateTimeline: {driver?: WatchedDriver; date?: string};

  SupervisorTabs: NavigatorScreenParams<SupervisorTabRoutes> | undefined;
  DriverChat: WatchedDriver;
  Adjustment: {driver: WatchedDriver; date?: string};
  Phones: WatchedDriver;
};

export type RootScreenProps<Name extends keyof RootRoutes> = StackScreenProps<
  RootRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
