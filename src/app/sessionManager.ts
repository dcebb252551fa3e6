import {subjectOf} from '@dayhaul/core';
import type {AxiosInstance} from 'axios';
import pLimit from 'p-limit';
import {fetchToken, mailResetCode, type Proofs} from '../api/accounts';
import {logFailedCalls} from '../api/logFailedCalls';
import type {Cancel, Device} from '../device';
import type {SessionEnd} from '../outbox';
import {StorageFailed} from '../storage/disk';
import {startServices} from '../services';
import {DEFAULT_FACTORIES, type SessionFactories} from '../session/factories';
import {
  forgetToken,
  KeychainFailed,
  readSavedToken,
  saveToken,
} from '../session/savedSession';
import {openSession, type Session} from '../session/session';
import {findWaitingOwners} from '../session/waitingOwners';

export type SessionState =
  | {phase: 'opening'}
  | {phase: 'unreadable'}
  | {phase: 'signed_out'; expired: boolean}
  | {phase: 'signed_in'; session: Session};

/** Knows who is signed in on this phone, and keeps at most one session alive. */
export class SessionManager {
  /** For the calls that are made before there is a token. */
  readonly http: AxiosInstance;
  private readonly device: Device;
  private readonly factories: SessionFactories;
  private readonly listeners = new Set<() => void>();
  private readonly turns = pLimit(1);
  /** What these users left behind cannot be sent, and must not stand before a newer account of theirs. */
  private readonly loggedOutUserIds = new Set<string>();
  private state: SessionState = {phase: 'opening'};
  private closeSession = async (): Promise<void> => {};

  constructor(device: Device, factories = DEFAULT_FACTORIES) {
    this.device = device;
    this.factories = factories;
    this.http = factories.createHttp(device.serverUrl);
    logFailedCalls(this.http, device.log);
  }

  getState = (): SessionState => this.state;

  subscribe = (listener: () => void): Cancel => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Waits while a session is being opened. Null when nobody is signed in. */
  whenOpened(): Promise<Session | null> {
    return this.turns(() =>
      this.state.phase === 'signed_in' ? this.state.session : null,
    );
  }

  /** Opens the saved session, with no network. Call it again after `unreadable`. */
  resume(): Promise<void> {
    return this.turns(async () => {
      const retrying = this.state.phase === 'unreadable';
      this.show({phase: 'opening'});
      try {
        const token = await readSavedToken(this.device);
        if (token) {
          this.enter(await this.open(token));
        } else {
          this.show({phase: 'signed_out', expired: false});
        }
      } catch (error) {
        this.device.log.warn('session not opened', error);
        // A keychain item can be lost for good, and signing in replaces it.
        this.show(
          retrying && error instanceof KeychainFailed
            ? {phase: 'signed_out', expired: true}
            : {phase: 'unreadable'},
        );
      }
    });
  }

  /** Trades a proof for a token, and opens the app with it. */
  async signInWith<Route extends keyof Proofs>(
    route: Route,
    proof: Proofs[Route],
  ): Promise<void> {
    const token = await fetchToken(this.http, route, proof, {
      device: await this.device.identity.describe(),
      waitingUserIds: await this.waitingUserIds(),
    });
    await this.signIn(token);
  }

  async mailResetCode(email: string): Promise<void> {
    const waitingUserIds = await this.waitingUserIds();
    await mailResetCode(this.http, {email, waitingUserIds});
  }

  /** Rejects with `StorageFailed` when the phone cannot keep the session. */
  signIn(token: string): Promise<void> {
    return this.turns(async () => {
      const session = await this.open(token);
      // Before the token is saved, or a kill here would have an old logout revoke it.
      await session.outbox.staySignedIn();
      await session.outbox
        .withRoom(() => saveToken(this.device, token))
        .catch((cause: unknown) => {
          throw new StorageFailed('The session could not be saved', {cause});
        });
      this.enter(session);
    });
  }

  /** Drops the token without a word to the server. Every record stays. */
  async backToSignIn(): Promise<void> {
    await this.turns(() => this.leave('signed_out'));
  }

  private async waitingUserIds(): Promise<string[]> {
    const owners = await findWaitingOwners(this.device);
    return owners
      .map(owner => owner.userId)
      .filter(userId => !this.loggedOutUserIds.has(userId));
  }

  private async open(token: string): Promise<Session> {
    await this.closeSession();
    this.loggedOutUserIds.delete(subjectOf(token));
    const session = await openSession(
      this.device,
      token,
      how => {
        if (how === 'signed_out') {
          this.loggedOutUserIds.add(subjectOf(token));
        }
        return this.leave(how);
      },
      this.factories,
    );
    // Even if it is never entered, it must stop writing before the next one reads.
    this.closeSession = session.close;
    return session;
  }

  private enter(session: Session): void {
    const stopServices = startServices(session);
    this.closeSession = () => {
      this.closeSession = session.close;
      stopServices();
      return session.close();
    };
    this.show({phase: 'signed_in', session});
  }

  private async leave(how: SessionEnd): Promise<boolean> {
    void this.closeSession();
    const forgotten = await forgetToken(this.device);
    this.show({phase: 'signed_out', expired: how === 'expired'});
    return forgotten;
  }

  private show(state: SessionState): void {
    this.device.log.info('session', {phase: state.phase});
    this.state = state;
    this.listeners.forEach(listener => listener());
  }
}
