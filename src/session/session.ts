import {subjectOf, type Item, type Tap} from '@dayhaul/core';
import type {AxiosInstance} from 'axios';
import {logFailedCalls} from '../api/logFailedCalls';
import {createTransport} from '../api/outboxTransport';
import {limitSilence} from '../api/silenceLimit';
import type {Device} from '../device';
import {Outbox, type OutboxParts} from '../outbox';
import {RetryLoop} from '../utils/retryLoop';
import {openStore, type AppStore} from '../redux/store';
import type {ChatSocket} from '../socket/chatSocket';
import {Disk, ignoreStorageFailure} from '../storage/disk';
import {StoredValues} from '../storage/storedValues';
import {pruneAbandonedDrafts} from './abandonedDrafts';
import {DEFAULT_FACTORIES} from './factories';
import {createFindPhoto, type FindPhoto} from './findPhoto';
import {putOutboxFirst} from './outboxFirst';
import {recordTap} from './recordTap';
import {refreshProfile} from './refreshProfile';

/** Everything that belongs to one user under one token. */
export interface Session {
  userId: string;
  device: Device;
  http: AxiosInstance;
  socket: ChatSocket;
  outbox: Outbox;
  /** Drafts, settings and caches. */
  storedValues: StoredValues;
  store: AppStore;
  findPhoto: FindPhoto;
  /** Saves a tap with the last GPS fix: see `Outbox.record`. */
  record(tap: Tap): Promise<Item[]>;
  /** Fetches the profile and the open day again, retrying until it works. */
  refresh(): void;
  close(): Promise<void>;
}

/** Reads the user's stored state, with no call to the server. Rejects when storage fails. */
export async function openSession(
  device: Device,
  token: string,
  endSession: OutboxParts['endSession'],
  {createHttp, createSocket, newId} = DEFAULT_FACTORIES,
): Promise<Session> {
  const {serverUrl, clock, photos, secrets, log} = device;
  const userId = subjectOf(token);
  const onSessionEnded = (): void => outbox.tokenRejected();
  const http = createHttp(serverUrl, {token, onSessionEnded});
  const socket = createSocket({
    serverUrl,
    token,
    clock,
    log,
    onSessionEnded,
  });
  const transport = createTransport(http, socket);
  const disk = new Disk(device, userId);
  const storedValues = new StoredValues(disk);
  const outbox = await Outbox.open({
    disk,
    clock,
    photos,
    secrets,
    log,
    transport,
    newId,
    endSession,
  });
  const store = await openStore({outbox, http, log}, storedValues);
  const stopWatchingSignal = limitSilence(http, device);
  putOutboxFirst(http, store, clock);
  logFailedCalls(http, log);
  disk
    .inTurn(() => pruneAbandonedDrafts(disk, outbox, device))
    .catch(ignoreStorageFailure);
  const refresher = new RetryLoop(clock, () => store.dispatch(refreshProfile));

  const session: Session = {
    userId,
    device,
    http,
    socket,
    outbox,
    storedValues,
    store,
    findPhoto: createFindPhoto(device, http, userId),
    record: tap => recordTap(session, tap),
    refresh: () => refresher.tryNow(),
    close() {
      refresher.stop();
      stopWatchingSignal();
      socket.close();
      return outbox.close();
    },
  };
  return session;
}
