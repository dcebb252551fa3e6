import type {Device} from '..';
import {createRecentLog} from '../recentLog';
import {createBackgroundService} from './backgroundService';
import {clock} from './clock';
import {readConfig} from './config';
import {DatePicker} from './DatePicker';
import {haptics} from './haptics';
import {identity} from './identity';
import {lifecycle} from './lifecycle';
import {createLocation} from './location';
import {createNetwork} from './network';
import {createNotifications} from './notifications';
import {passkeys} from './passkeys';
import {createPermissions} from './permissions';
import {photos} from './photos';
import {Scanner} from './Scanner';
import {createSecrets} from './secrets';
import {sharing} from './sharing';
import {SiteMap} from './SiteMap';
import {createStorage, excludeStorageFromBackup} from './storage';
import {watchForStorageLoss} from './storageLoss';
import {createUptime} from './uptime';
import {Viewfinder} from './Viewfinder';
import {withLog} from './withLog';

export function createNativeDevice(): Device {
  const {serverUrl, hasMapsKey} = readConfig();
  const log = createRecentLog(clock, createStorage('log'));
  const permissions = createPermissions(log);
  const storage = createStorage('dayhaul');
  const installation = createStorage('installation');
  excludeStorageFromBackup().catch(error =>
    log.warn('storage not excluded from backup', error),
  );

  return {
    serverUrl,
    backgroundService: createBackgroundService(permissions, log),
    camera: {
      Scanner: withLog(Scanner, log),
      Viewfinder: withLog(Viewfinder, log),
    },
    clock: {...clock, uptime: createUptime(installation, log)},
    haptics,
    identity,
    lifecycle,
    location: createLocation(),
    log,
    network: createNetwork(serverUrl),
    notifications: createNotifications(),
    passkeys,
    permissions,
    photos,
    secrets: createSecrets(installation),
    sharing,
    storage,
    storageLosses: watchForStorageLoss(storage, installation, log),
    DatePicker: withLog(DatePicker, log),
    SiteMap: hasMapsKey ? SiteMap : null,
  };
}
