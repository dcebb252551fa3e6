import {createContext, type PropsWithChildren, type ReactElement} from 'react';
import {Provider} from 'react-redux';
import type {SessionManager} from '../app/sessionManager';
import type {Session} from '../session/session';
import {useProvided} from './useProvided';

export const SessionManagerContext = createContext<SessionManager | null>(null);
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

export function useSessionManager(): SessionManager {
  return useProvided(SessionManagerContext, 'SessionManagerContext');
}

export function useSession(): Session {
  return useProvided(SessionContext, 'SessionProvider');
}
