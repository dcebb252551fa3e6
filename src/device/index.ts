import type {Camera} from './camera';
import type {Clock} from './clock';
import type {Identity, Passkeys, Secrets} from './identity';
import type {BackgroundService, Location} from './location';
import type {Logger} from './logger';
import type {Notifications} from './notifications';
import type {Permissions} from './permissions';
import type {Photos} from './photos';
import type {KeyValueStorage, StorageLosses} from './storage';
import type {Haptics, Lifecycle, Network, Sharing} from './system';
import type {DatePicker, SiteMap} from './views';

export type * from './camera';
export type * from './clock';
export type * from './identity';
export type * from './location';
export type * from './logger';
export type * from './notifications';
export type * from './permissions';
export type * from './photos';
export type * from './storage';
export type * from './system';
export type * from './views';

/** Everything the app needs from the phone. The entry point hands it to `App`. */
export interface Device {
  /** The server's origin, with no trailing slash. */
  serverUrl: string;
  backgroundService: BackgroundService;
  camera: Camera;
  clock: Clock;
  haptics: Haptics;
  identity: Identity;
  lifecycle: Lifecycle;
  location: Location;
  log: Logger;
  network: Network;
  notifications: Notifications;
  passkeys: Passkeys;
  permissions: Permissions;
  photos: Photos;
  secrets: Secrets;
  sharing: Sharing;
  storage: KeyValueStorage;
  storageLosses: StorageLosses;
  DatePicker: DatePicker;
  /** Null in a build without a Maps key. */
  SiteMap: SiteMap | null;
}
