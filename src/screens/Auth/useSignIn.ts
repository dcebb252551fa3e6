import {fetchToken, type Proofs} from '../../api/accounts';
import {useDevice} from '../../context/DeviceContext';
import {useSessionManager} from '../../context/SessionContext';

type SignIn = <Route extends keyof Proofs>(
  route: Route,
  proof: Proofs[Route],
) => Promise<void>;

/** Trades a proof for a token, and opens the app with it. */
export function useSignIn(): SignIn {
  const sessions = useSessionManager();
  const {identity} = useDevice();
  return async (route, proof) =>
    sessions.signIn(await fetchToken(sessions.http, identity, route, proof));
}
