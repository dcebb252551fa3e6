import {v4} from 'uuid';
import {createHttp} from '../api/http';
import {createSocketIoClient} from '../socket/socketIoClient';

/** A session's ways to the server, and its only source of chance. */
export const DEFAULT_FACTORIES = {
  createHttp,
  createSocket: createSocketIoClient,
  newId: (): string => v4(),
};

export type SessionFactories = typeof DEFAULT_FACTORIES;
