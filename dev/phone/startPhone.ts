import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import type {Device} from '../../src/device';
import {createNetwork} from '../../src/device/native/network';
import {inOrder} from '../../src/device/orderedStorage';
import {createRecentLog} from '../../src/device/recentLog';
import {runBackgroundJob} from '../../src/app/backgroundJob';
import {createCamera, readQrImage} from './camera';
import {createClock, type MovableClock} from './clock';
import {DateInput} from './DateInput';
import {withDiskFaults} from './disk';
import {DrawnMap} from './DrawnMap';
import {installApp} from './installApp';
import {createLifecycle} from './lifecycle';
import {createBackgroundService, createGps, type Gps} from './location';
import {createNotifications} from './notifications';
import {passkeys} from './passkeys';
import {createPermissions, type SettablePermissions} from './permissions';
import {createPhotos} from './photos';
import {createPhoneStore, type PhoneStore} from './state';

/** The world outside the app, for the panel and the browser tests to steer. */
export interface PhoneControls {
  store: PhoneStore;
  storage: Device['storage'];
  clock: MovableClock;
  gps: Gps;
  permissions: SettablePermissions;
  /** Holds an image's QR code in front of the camera. Rejects when it has none. */
  scanImage(address: string): Promise<void>;
  /** Has NetInfo look again, as a phone does when its signal changes. */
  noticeSignal(): Promise<unknown>;
  /** Does what the system does now and then. A closed app stays without its screens. */
  runBackgroundJob(): Promise<void>;
}

declare global {
  interface Window {
    phone: PhoneControls;
  }
}

/** Runs the app in this window, on a device made of browser stand-ins. */
export function startPhone(name: string): PhoneControls {
  const id = `phone-${name}`;
  const store = createPhoneStore(id);
  const clock = createClock(store);
  const gps = createGps(store, clock);
  const permissions = createPermissions(store);
  const serverUrl = document.body.dataset.serverUrl!;

  const device: Device = {
    serverUrl,
    backgroundService: createBackgroundService(store),
    camera: createCamera(store),
    clock,
    haptics: {
      play: feel => store.set({haptics: [...store.get().haptics, feel]}),
    },
    identity: {describe: async () => ({id, model: 'Browser'})},
    lifecycle: createLifecycle(store),
    location: gps,
    log: createRecentLog(clock),
    network: createNetwork(serverUrl),
    notifications: createNotifications(store, clock),
    passkeys,
    permissions,
    photos: createPhotos(store, `${id}-photos`),
    secrets: {
      readToken: async () => store.get().token,
      writeToken: async token => store.set({token}),
      clearToken: async () => store.set({token: null}),
      readReservedSeq: async installId =>
        store.get().reservedSeqs[installId] ?? null,
      writeReservedSeq: async (installId, seq) =>
        store.set({
          reservedSeqs: {...store.get().reservedSeqs, [installId]: seq},
        }),
    },
    sharing: {
      shareText: async sharedText => store.set({sharedText}),
      sharePng: async (base64, fileName) =>
        store.set({shared: [...store.get().shared, {base64, fileName}]}),
    },
    // A page has no say in when the browser flushes its database.
    storage: withDiskFaults(
      store,
      inOrder(createAsyncStorage(id), async () => {}),
    ),
    storageLosses: {
      unreported: async () => store.get().storageLoss,
      markReported: async () => store.set({storageLoss: null}),
    },
    DatePicker: DateInput,
    SiteMap: DrawnMap,
  };

  const startApp = installApp(device, store);

  window.phone = {
    store,
    storage: device.storage,
    clock,
    gps,
    permissions,
    scanImage: async address =>
      store.set({codeInView: await readQrImage(address)}),
    noticeSignal: NetInfo.refresh,
    runBackgroundJob: () => startApp().then(runBackgroundJob),
  };
  return window.phone;
}
