import {buildServer, openDatabase, smtpMailer} from './index';
import {readSettings} from './settings';

/** Calls still unanswered by then are cut off. Their phones send them again. */
const SHUTDOWN_MS = 25_000;
/** A whole fleet reconnects at once after an outage. */
const WAITING_CONNECTIONS = 4096;

async function start(): Promise<void> {
  const settings = readSettings(process.env);
  const db = await openDatabase(
    settings.DATABASE_URL,
    settings.DATABASE_POOL_SIZE,
  ).catch(error => {
    throw new Error(
      `DATABASE_URL: the database could not be opened: ${reasonOf(error)}`,
    );
  });
  const app = buildServer({
    db,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    log: {level: settings.LOG_LEVEL},
    trustedProxies: settings.TRUSTED_PROXIES,
    passkeys: {
      rpId: settings.PASSKEY_RP_ID,
      origins: settings.PASSKEY_ORIGINS,
      appleAppIds: settings.APPLE_APP_IDS,
      androidPackage: settings.ANDROID_PACKAGE,
      androidFingerprints: settings.ANDROID_CERT_FINGERPRINTS,
    },
  });
  const signalled = new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  await app.listen({
    host: settings.HOST,
    port: settings.PORT,
    backlog: WAITING_CONNECTIONS,
  });

  void signalled.then(async signal => {
    app.log.info({signal}, 'finishing the calls in flight');
    setTimeout(() => process.exit(1), SHUTDOWN_MS);
    await app.close();
    await db.destroy();
    process.exit(0);
  });
}

function reasonOf({message, code}: NodeJS.ErrnoException): string {
  return message || String(code);
}

start().catch(error => {
  process.stderr.write(`Dayhaul's server cannot start.\n${reasonOf(error)}\n`);
  process.exit(1);
});
