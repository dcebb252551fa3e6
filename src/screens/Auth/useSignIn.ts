import {fetchToken, type Proofs} from '../../api/accounts';
import {useDevice} from '../../context/DeviceContext';
import {useGate} from '../../context/SessionContext';

type SignIn = <Route extends keyof Proofs>(
  route: Route,
  proof: Proofs[Route],
) => Promise<void>;

/** Trades a proof for a token, and opens the app with it. */
export function useSignIn(): SignIn {
  const gate = useGate();
  const {identity} = useDevice();
  return async (route, proof) =>
    gate.signIn(await fetchToken(gate.http, identity, route, proof));
}
