import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
  type PublicKeyCredentialCreationOptionsJSON,
} from '@simplewebauthn/browser';
import type {Passkeys} from '../../src/device';

function nullOnCancel(error: Error): null {
  if (error.name === 'NotAllowedError') {
    return null;
  }
  throw error;
}

export const passkeys: Passkeys = {
  isSupported: browserSupportsWebAuthn,
  create: options =>
    startRegistration({
      optionsJSON: options as PublicKeyCredentialCreationOptionsJSON,
    }).catch(nullOnCancel),
  get: optionsJSON => startAuthentication({optionsJSON}).catch(nullOnCancel),
};
