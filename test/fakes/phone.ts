import type {Clock} from '../../src/device';
import type {OutboxStatus, SessionEnd} from '../../src/outbox';
import {selectOutboxStatus} from '../../src/redux/selectors';
import type {RootState} from '../../src/redux/store';
import {
  DEFAULT_FACTORIES,
  type SessionFactories,
} from '../../src/session/factories';
import type {Session} from '../../src/session/session';
import {SessionManager} from '../../src/app/sessionManager';
import {FakeDevice} from './device';
import {adapterOver} from './http';
import {idMaker} from './ids';
import {MemorySocket} from './socket';
import {jpegOf, type Answerer} from './wire';

export {soundDisk, type DiskBehaviour, type DiskCall} from './device';

export type PhoneSession = Session & {socket: MemorySocket};

/** The app without its screens, on the fake device: its own session manager, store, services and axios. */
export class FakePhone extends FakeDevice {
  newId = idMaker();
  camera = jpegOf;
  /** Null while the app is not running. */
  sessions: SessionManager | null = null;
  /** Called whenever the screens would draw again. */
  onShow: (session: PhoneSession) => void = () => {};
  /** Asked when the app opens its socket. A test's own `connect` always works. */
  socketCanConnect = (): boolean => true;

  get session(): PhoneSession | null {
    const state = this.sessions?.getState();
    return state?.phase === 'signed_in'
      ? (state.session as PhoneSession)
      : null;
  }

  /** What Sign-in says of the last session. Null on any other screen. */
  get lastSessionEnd(): SessionEnd | null {
    const state = this.sessions?.getState();
    if (state?.phase !== 'signed_out') {
      return null;
    }
    return state.expired ? 'expired' : 'signed_out';
  }

  get state(): RootState {
    return this.session!.store.getState();
  }

  get status(): OutboxStatus {
    return selectOutboxStatus(this.state);
  }

  takePhoto(): string {
    const photoId = this.newId();
    this.photoFiles.set(photoId, this.camera(photoId));
    this.photoTimes.set(photoId, this.clock.now());
    return photoId;
  }

  kill(): void {
    super.kill();
    this.sessions = null;
  }

  /** Opens the saved session, if there is one. */
  start(): Promise<void> {
    return this.launch().resume();
  }

  signIn(token: string): Promise<void> {
    return this.launch().signIn(token);
  }

  /** Puts `network` below axios and the socket. */
  protected factories(clock: Clock): SessionFactories {
    const {process} = this;
    const send: Answerer = call => process.run(() => this.network(call));
    return {
      newId: () => this.newId(),
      createHttp(...parts) {
        const http = DEFAULT_FACTORIES.createHttp(...parts);
        http.defaults.adapter = adapterOver(send, clock);
        return http;
      },
      createSocket: ({token}) =>
        new MemorySocket(
          clock,
          envelope =>
            send({route: 'socket', token, id: envelope.id, envelope}).then(
              ({body}) => JSON.parse(body),
            ),
          () => this.socketCanConnect(),
        ),
    };
  }

  private launch(): SessionManager {
    if (!this.sessions) {
      const device = this.forApp();
      const sessions = new SessionManager(device, this.factories(device.clock));
      sessions.subscribe(() => this.sessions === sessions && this.watch());
      this.sessions = sessions;
    }
    return this.sessions;
  }

  private watch(): void {
    const {session} = this;
    if (session) {
      const show = () => this.session === session && this.onShow(session);
      session.store.subscribe(show);
      show();
    }
  }
}
