import type {FastifyInstance} from 'fastify';
import {allow} from '../http/access';
import {ApiError} from '../http/errors';

export interface PasskeySettings {
  /** The domain that passkeys belong to. Without it they are switched off. */
  rpId?: string;
  /** Accepted besides the domain's own origin and those of the Android fingerprints. */
  origins?: string[];
  /** Each is a team id, a dot and a bundle id. */
  appleAppIds?: string[];
  androidPackage?: string;
  /** SHA-256 of each signing certificate, as hex pairs with colons. */
  androidFingerprints?: string[];
}

export interface RelyingParty {
  expectedRPID: string;
  expectedOrigin: string[];
}

/** Comes from settings alone: a request's Host or Origin is the caller's to choose. */
export function relyingParty({
  rpId,
  origins = [],
  androidFingerprints = [],
}: PasskeySettings): RelyingParty {
  if (!rpId) {
    throw new ApiError(
      409,
      'passkeys_off',
      'Passkeys are not set up on this server. Use your password.',
    );
  }
  const androidOrigins = androidFingerprints
    .map(pairs => Buffer.from(pairs.replaceAll(':', ''), 'hex'))
    .map(hash => `android:apk-key-hash:${hash.toString('base64url')}`);
  return {
    expectedRPID: rpId,
    expectedOrigin: [`https://${rpId}`, ...androidOrigins, ...origins],
  };
}

/** The files by which iOS and Android learn that the app may use this domain's passkeys. */
export function associationRoutes(
  app: FastifyInstance,
  {appleAppIds = [], androidPackage, androidFingerprints = []}: PasskeySettings,
): void {
  app.get('/.well-known/apple-app-site-association', allow('anyone'), () => ({
    webcredentials: {apps: appleAppIds},
  }));

  const androidApp = {
    relation: [
      'delegate_permission/common.handle_all_urls',
      'delegate_permission/common.get_login_creds',
    ],
    target: {
      namespace: 'android_app',
      package_name: androidPackage,
      sha256_cert_fingerprints: androidFingerprints,
    },
  };
  app.get('/.well-known/assetlinks.json', allow('anyone'), () =>
    androidPackage && androidFingerprints.length > 0 ? [androidApp] : [],
  );
}
