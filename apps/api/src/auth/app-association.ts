import { Hono } from 'hono';
import type { AppIdentity } from '../dependencies.ts';

/** Returns the WebAuthn origins of the app: the API's own on iOS, a key hash on Android. */
export function listPasskeyOrigins(publicUrl: string, appIdentity: AppIdentity): string[] {
  const androidOrigins = appIdentity.androidCertificateFingerprints.map((fingerprint) => {
    const keyHash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url');
    return `android:apk-key-hash:${keyHash}`;
  });
  return [new URL(publicUrl).origin, ...androidOrigins];
}

/** Serves the files with which iOS and Android verify that the app may use this host's passkeys. */
export function createAppAssociationRouter({
  appId,
  appleTeamId,
  androidCertificateFingerprints,
}: AppIdentity): Hono {
  const router = new Hono();

  router.get('/apple-app-site-association', (context) =>
    context.json({ webcredentials: { apps: appleTeamId ? [`${appleTeamId}.${appId}`] : [] } }),
  );

  router.get('/assetlinks.json', (context) =>
    context.json([
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: appId,
          sha256_cert_fingerprints: androidCertificateFingerprints,
        },
      },
    ]),
  );

  return router;
}
