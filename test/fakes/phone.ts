import {subjectOf, type Envelope} from '@dayhaul/core';
import pLimit from 'p-limit';
import type {Clock, Device} from '../../src/device';
import {createRecentLog} from '../../src/device/recentLog';
import {
  Outbox,
  type OutboxParts,
  type OutboxView,
  type SessionEnd,
} from '../../src/outbox';
import {
  forgetToken,
  readSavedToken,
  saveToken,
} from '../../src/session/savedSession';
import {never, withTimeout} from './clock';
import {idMaker} from './ids';
import {MemorySocket} from './socket';
import {MemorySecrets, MemoryStorage} from './storage';
import {jpegOf, type Answerer, type Call} from './wire';

/** One call to storage, the keychain or the photo folder. */
export interface DiskCall {
  action: 'read' | 'write' | 'remove';
  keys: string[];
  rows?: Record<string, string>;
}

export type DiskBehaviour = <Result>(
  call: DiskCall,
  perform: () => Promise<Result>,
) => Promise<Result>;

export const soundDisk: DiskBehaviour = (_, perform) => perform();

export interface PhoneSession {
  userId: string;
  token: string;
  outbox: Outbox;
  socket: MemorySocket;
  /** What the outbox last told the screens. */
  shown: OutboxView;
}

/** One run of the app. Once killed, it does nothing more and hears nothing more. */
class Process {
  alive = true;
  readonly diskTurns = pLimit(1);

  async run<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.alive ? work().finally(() => this.alive || never()) : never();
  }
}

/** The real outbox on a phone whose disk and network a test controls, and which it can kill. */
export class FakePhone {
  readonly storage = new MemoryStorage();
  readonly secrets = new MemorySecrets();
  readonly photoFiles = new Map<string, Buffer>();
  newId = idMaker();
  disk = soundDisk;
  onShow: (session: PhoneSession) => void = () => {};
  session: PhoneSession | null = null;
  lastSessionEnd: SessionEnd | null = null;
  private process = new Process();
  private lastOpened: Outbox | null = null;

  constructor(
    private readonly clock: Clock,
    public network: Answerer,
  ) {}

  takePhoto(): string {
    const photoId = this.newId();
    this.photoFiles.set(photoId, jpegOf(photoId));
    return photoId;
  }

  kill(): void {
    this.process.alive = false;
    this.process = new Process();
    this.session = null;
    this.lastOpened = null;
  }

  /** Opens the saved session, if there is one. */
  async start(): Promise<void> {
    const token = await readSavedToken(this.vaults(this.process));
    if (token) {
      this.enter(await this.open(token));
    }
  }

  async signIn(token: string): Promise<void> {
    const session = await this.open(token);
    await session.outbox.staySignedIn();
    await saveToken(this.vaults(this.process), token);
    this.enter(session);
  }

  private async open(token: string): Promise<PhoneSession> {
    const {process} = this;
    this.session = null;
    await process.run(async () => this.lastOpened?.close());

    const userId = subjectOf(token);
    const vaults = this.vaults(process);
    const {socket, ...links} = this.links(process, token);
    const outbox = await Outbox.open({
      ...links,
      userId,
      storage: vaults.storage,
      log: createRecentLog(links.clock),
      newId: () => this.newId(),
      endSession: how => {
        this.session = null;
        this.lastSessionEnd = how;
        return forgetToken(vaults);
      },
    });
    this.lastOpened = outbox;
    return {userId, token, outbox, socket, shown: outbox.view()};
  }

  private enter(session: PhoneSession): void {
    this.session = session;
    const show = (view: OutboxView): void => {
      session.shown = view;
      if (this.session === session) {
        this.onShow(session);
      }
    };
    session.outbox.onChange(show);
    show(session.outbox.view());
    session.socket.on('connect', () => session.outbox.sendNow()).connect();
  }

  private onDisk<Result>(
    process: Process,
    call: DiskCall,
    perform: () => Promise<Result>,
  ): Promise<Result> {
    return process.diskTurns(() =>
      process.run(() => this.disk(call, () => process.run(perform))),
    );
  }

  private vaults(process: Process): Pick<Device, 'storage' | 'secrets'> {
    const {storage, secrets} = this;
    const via = <Result>(
      action: DiskCall['action'],
      perform: () => Promise<Result>,
      keys: string[] = [],
      rows?: DiskCall['rows'],
    ) => this.onDisk(process, {action, keys, rows}, perform);
    return {
      storage: {
        getAllKeys: () => via('read', () => storage.getAllKeys()),
        getMany: keys => via('read', () => storage.getMany(keys), keys),
        setMany: rows =>
          via('write', () => storage.setMany(rows), Object.keys(rows), rows),
        removeMany: keys => via('remove', () => storage.removeMany(keys), keys),
      },
      secrets: {
        readToken: () => via('read', () => secrets.readToken()),
        writeToken: token => via('write', () => secrets.writeToken(token)),
        clearToken: () => via('remove', () => secrets.clearToken()),
      },
    };
  }

  private links(
    process: Process,
    token: string,
  ): Pick<OutboxParts, 'clock' | 'transport' | 'photos'> & {
    socket: MemorySocket;
  } {
    const {photoFiles} = this;
    const clock: Clock = {
      now: () => this.clock.now(),
      uptime: () => this.clock.uptime(),
      schedule: (ms, task) =>
        this.clock.schedule(ms, () => process.alive && task()),
    };
    const send = (call: Call) => process.run(() => this.network(call));
    const sendItem = (route: 'post' | 'socket', envelope: Envelope) =>
      send({route, token, id: envelope.id, envelope});
    const socket = new MemorySocket(clock, async envelope =>
      JSON.parse((await sendItem('socket', envelope)).body),
    );
    return {
      clock,
      socket,
      transport: {
        socket,
        post: (envelope, timeoutMs) =>
          withTimeout(clock, timeoutMs, sendItem('post', envelope)),
        photoTarget: id => ({url: `/photos/${id}`, headers: {}}),
      },
      photos: {
        locate: id =>
          this.onDisk(process, {action: 'read', keys: [id]}, async () =>
            photoFiles.has(id) ? `file:///${id}.jpg` : null,
          ),
        remove: id =>
          this.onDisk(process, {action: 'remove', keys: [id]}, async () => {
            photoFiles.delete(id);
          }),
        upload: async (id, {timeoutMs}) => {
          const bytes = photoFiles.get(id);
          if (!bytes) {
            throw new Error('No such file');
          }
          const reply = send({route: 'photo', token, id, bytes});
          return withTimeout(clock, timeoutMs, reply);
        },
      },
    };
  }
}
