import type {PasskeyCredential} from '@dayhaul/core';
import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyError,
  type PasskeyGetRequest,
} from 'react-native-passkey';
import type {Passkeys} from '../identity';

function nullOnCancel(
  ceremony: Promise<PasskeyCredential>,
): Promise<PasskeyCredential | null> {
  // The library rejects with plain objects, not with errors.
  return ceremony.catch((failure: PasskeyError) => {
    if (failure.error === 'UserCancelled') {
      return null;
    }
    throw new Error(failure.message, {cause: failure});
  });
}

export const passkeys: Passkeys = {
  isSupported: () => Passkey.isSupported(),
  create: options =>
    nullOnCancel(Passkey.create(options as PasskeyCreateRequest)),
  get: options => nullOnCancel(Passkey.get(options as PasskeyGetRequest)),
};
