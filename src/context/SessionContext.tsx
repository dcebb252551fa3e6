import {createContext, type PropsWithChildren, type ReactElement} from 'react';
import {Provider} from 'react-redux';
import type {Gate} from '../session/gate';
import type {Session} from '../session/session';
import {useProvided} from './useProvided';

export const GateContext = createContext<Gate | null>(null);
const SessionContext = createContext<Session | null>(null);

export function SessionProvider({
  session,
  children,
}: PropsWithChildren<{session: Session}>): ReactElement {
  return (
    <SessionContext value={session}>
      <Provider store={session.store}>{children}</Provider>
    </SessionContext>
  );
}

/** For the screens before sign-in. */
export function useGate(): Gate {
  return useProvided(GateContext, 'GateContext');
}

export function useSession(): Session {
  return useProvided(SessionContext, 'SessionProvider');
}
