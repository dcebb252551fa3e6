import {generateKeyPairSync, hash, randomBytes, sign} from 'node:crypto';
import {isoCBOR} from '@simplewebauthn/server/helpers';

const USER_PRESENT_AND_VERIFIED = 0x05;
const WITH_NEW_CREDENTIAL = 0x45;

const sha256 = data => hash('sha256', data, 'buffer');
const encode = bytes => Buffer.from(bytes).toString('base64url');
const clientData = (type, {challenge}, origin) =>
  Buffer.from(JSON.stringify({type, challenge, origin}));
// The signature counter stays at zero, as that of a synced passkey does.
const authenticatorData = (rpId, flags) =>
  Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0])]);

/** One passkey, answering as a phone's authenticator does. */
export function createAuthenticator(credentialId = randomBytes(16)) {
  const {publicKey, privateKey} = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const id = encode(credentialId);
  const answer = response => ({
    id,
    rawId: id,
    type: 'public-key',
    clientExtensionResults: {},
    response,
  });
  let userHandle;

  return {
    credentialId,
    create(options, origin) {
      userHandle = options.user.id;
      const {x, y} = publicKey.export({format: 'jwk'});
      const coseKey = new Map([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, Buffer.from(x, 'base64url')],
        [-3, Buffer.from(y, 'base64url')],
      ]);
      const authData = Buffer.concat([
        authenticatorData(options.rp.id, WITH_NEW_CREDENTIAL),
        Buffer.alloc(16),
        Buffer.from([0, credentialId.length]),
        credentialId,
        isoCBOR.encode(coseKey),
      ]);
      const attestation = new Map(
        Object.entries({fmt: 'none', attStmt: new Map(), authData}),
      );
      return answer({
        clientDataJSON: encode(clientData('webauthn.create', options, origin)),
        attestationObject: encode(isoCBOR.encode(attestation)),
      });
    },
    get(options, origin) {
      const client = clientData('webauthn.get', options, origin);
      const data = authenticatorData(options.rpId, USER_PRESENT_AND_VERIFIED);
      return answer({
        clientDataJSON: encode(client),
        authenticatorData: encode(data),
        signature: encode(
          sign('sha256', Buffer.concat([data, sha256(client)]), privateKey),
        ),
        userHandle,
      });
    },
  };
}
