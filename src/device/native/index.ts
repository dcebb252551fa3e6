import type {Device} from '..';
import {createRecentLog} from '../recentLog';
import {backgroundService} from './backgroundService';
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
import {permissions} from './permissions';
import {photos} from './photos';
import {Scanner} from './Scanner';
import {createSecrets} from './secrets';
import {sharing} from './sharing';
import {SiteMap} from './SiteMap';
import {createStorage} from './storage';
import {Viewfinder} from './Viewfinder';

export function createNativeDevice(): Device {
  const {serverUrl, hasMapsKey} = readConfig();
  return {
    serverUrl,
    backgroundService,
    camera: {Scanner, Viewfinder},
    clock,
    haptics,
    identity,
    lifecycle,
    location: createLocation(),
    log: createRecentLog(clock),
    network: createNetwork(serverUrl),
    notifications: createNotifications(),
    passkeys,
    permissions,
    photos,
    secrets: createSecrets(createStorage('installation')),
    sharing,
    storage: createStorage('dayhaul'),
    DatePicker,
    SiteMap: hasMapsKey ? SiteMap : null,
  };
}
