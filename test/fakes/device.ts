import {EventEmitter} from 'node:events';
import pLimit from 'p-limit';
import type {
  Cancel,
  Clock,
  Device,
  Notice,
  PermissionName,
  ServiceNotice,
  StorageLoss,
} from '../../src/device';
import {createRecentLog} from '../../src/device/recentLog';
import {never} from './clock';
import {readingFrom} from './photoFiles';
import {MemorySecrets, MemoryStorage} from './storage';
import type {Answerer} from './wire';

/** One call to storage, the keychain or the photo folder. */
export interface DiskCall {
  action: 'read' | 'write' | 'remove' | 'flush';
  keys: string[];
  rows?: Record<string, string>;
}

/** The key of the calls that reserve numbers in the keychain. */
export const RESERVED_SEQ = 'reservedSeq';

export type DiskBehaviour = <Result>(
  call: DiskCall,
  perform: () => Promise<Result>,
) => Promise<Result>;

export const soundDisk: DiskBehaviour = (_, perform) => perform();

/** One run of the app. Once killed, it does nothing more and hears nothing more. */
export class Process {
  alive = true;
  readonly diskTurns = pLimit(1);

  async run<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.alive ? work().finally(() => this.alive || never()) : never();
  }
}

interface Alarm {
  notice: Notice;
  at: number;
  cancel: Cancel;
}

type OnlyForScreens =
  'camera' | 'haptics' | 'passkeys' | 'sharing' | 'DatePicker' | 'SiteMap';

/** The one stand-in for a phone in Node tests. Its fields outlast the app, and tests steer them. */
export class FakeDevice {
  readonly storage = new MemoryStorage();
  readonly secrets = new MemorySecrets();
  readonly photoFiles = new Map<string, Buffer>();
  /** Tells the app of `network` and `foreground`, each with a boolean, of a `fix`, and of a notice `shown`. */
  readonly system = new EventEmitter().setMaxListeners(0);
  readonly granted = new Set<PermissionName>();
  /** Every notification that has shown and was not dismissed. */
  tray: Notice[] = [];
  /** What the background service shows while it runs. */
  service: ServiceNotice | null = null;
  storageLoss: StorageLoss | null = null;
  /** How many requests for background time are open. */
  timeRequests = 0;
  inForeground = true;
  serverUrl = 'https://dayhaul.test';
  disk = soundDisk;
  protected process = new Process();
  protected readonly photoTimes = new Map<string, number>();
  private readonly alarms = new Map<string, Alarm>();

  constructor(
    readonly clock: Clock,
    public network: Answerer,
  ) {}

  kill(): void {
    this.process.alive = false;
    this.process = new Process();
    this.system.removeAllListeners();
    this.service = null;
    this.timeRequests = 0;
  }

  setForeground(inForeground: boolean): void {
    this.inForeground = inForeground;
    this.system.emit('foreground', inForeground);
  }

  /** Alarms go by the phone's clock. A test that sets it, and looks at the tray, calls this. */
  moveAlarmsWithClock(): void {
    [...this.alarms.values()].forEach(({notice, at}) =>
      this.setAlarm(notice, at),
    );
  }

  /** What the running app is handed. It goes dead at the next kill. */
  protected forApp(): Device {
    const {process, storage, secrets} = this;
    const clock: Clock = {
      now: () => this.clock.now(),
      uptime: () => this.clock.uptime(),
      schedule: (ms, task) =>
        this.clock.schedule(ms, () => process.alive && task()),
    };
    const act = (change: () => unknown): Promise<void> =>
      process.run(async () => {
        change();
      });
    const hear =
      (name: string) =>
      (listener: (news: any) => void): Cancel => {
        if (process.alive) {
          this.system.on(name, listener);
        }
        return () => this.system.off(name, listener);
      };
    const onDisk = this.diskOf(process);

    const device: Omit<Device, OnlyForScreens> = {
      serverUrl: this.serverUrl,
      backgroundService: {
        start: notice => act(() => (this.service = notice)),
        stop: () => act(() => (this.service = null)),
        requestTime: () => {
          void act(() => this.timeRequests++);
          return () => act(() => this.timeRequests--);
        },
      },
      clock,
      identity: {describe: async () => ({id: 'phone', model: 'Test phone'})},
      lifecycle: {
        isInForeground: () => this.inForeground,
        subscribe: hear('foreground'),
      },
      location: {watch: hear('fix')},
      log: createRecentLog(clock),
      network: {subscribe: hear('network')},
      notifications: {
        show: notice => act(() => this.show(notice)),
        schedule: (notice, at) => act(() => this.setAlarm(notice, at)),
        cancel: id => act(() => this.cancelAlarm(id)),
        dismiss: id =>
          act(() => (this.tray = this.tray.filter(shown => shown.id !== id))),
        onShown: hear('shown'),
      },
      permissions: {
        isGranted: async name => this.granted.has(name),
        request: async name => (this.granted.has(name) ? 'granted' : 'denied'),
        openSettings: async () => {},
      },
      photos: this.photosOf(process, clock),
      secrets: {
        readToken: () => onDisk('read', [], () => secrets.readToken()),
        writeToken: token =>
          onDisk('write', [], () => secrets.writeToken(token)),
        clearToken: () => onDisk('remove', [], () => secrets.clearToken()),
        readReservedSeq: id =>
          onDisk('read', [RESERVED_SEQ], () => secrets.readReservedSeq(id)),
        writeReservedSeq: (id, seq) =>
          onDisk('write', [RESERVED_SEQ], () =>
            secrets.writeReservedSeq(id, seq),
          ),
      },
      storage: {
        getAllKeys: () => onDisk('read', [], () => storage.getAllKeys()),
        getMany: keys => onDisk('read', keys, () => storage.getMany(keys)),
        setMany: rows =>
          onDisk('write', Object.keys(rows), () => storage.setMany(rows), rows),
        removeMany: keys =>
          onDisk('remove', keys, () => storage.removeMany(keys)),
        flush: () => onDisk('flush', [], () => storage.flush()),
      },
      storageLosses: {
        unreported: async () => this.storageLoss,
        markReported: () => act(() => (this.storageLoss = null)),
      },
    };
    return device as Device;
  }

  private photosOf(process: Process, clock: Clock): Device['photos'] {
    const {photoFiles, photoTimes} = this;
    const onDisk = this.diskOf(process);
    return {
      pickFromGallery: never,
      keep: never,
      locate: id =>
        onDisk('read', [id], async () =>
          photoFiles.has(id) ? `file:///${id}.jpg` : null,
        ),
      remove: id =>
        onDisk('remove', [id], async () => {
          photoFiles.delete(id);
        }),
      ...readingFrom(id =>
        onDisk('read', [id], async () => photoFiles.get(id)),
      ),
      write: (id, base64) =>
        onDisk('write', [id], async () => {
          photoFiles.set(id, Buffer.from(base64, 'base64'));
          photoTimes.set(id, clock.now());
        }),
      list: () =>
        onDisk('read', [], async () =>
          Array.from(photoFiles.keys(), photoId => ({
            photoId,
            savedAt: photoTimes.get(photoId) ?? clock.now(),
          })),
        ),
    };
  }

  /** One call at a time, each through `disk`. */
  private diskOf(process: Process) {
    return <Result>(
      action: DiskCall['action'],
      keys: string[],
      perform: () => Promise<Result>,
      rows?: DiskCall['rows'],
    ): Promise<Result> =>
      process.diskTurns(() =>
        process.run(() =>
          this.disk({action, keys, rows}, () => process.run(perform)),
        ),
      );
  }

  private setAlarm(notice: Notice, at: number): void {
    const {alarms, clock} = this;
    this.cancelAlarm(notice.id);
    const cancel = clock.schedule(Math.max(0, at - clock.now()), () => {
      alarms.delete(notice.id);
      this.show(notice);
    });
    alarms.set(notice.id, {notice, at, cancel});
  }

  private cancelAlarm(id: string): void {
    this.alarms.get(id)?.cancel();
    this.alarms.delete(id);
  }

  private show(notice: Notice): void {
    this.tray.push(notice);
    this.system.emit('shown', notice.id);
  }
}
