import { readFileSync } from 'node:fs';
import { isIPv4 } from 'node:net';
import { resolve } from 'node:path';

/** Something that the operator must put right; its message is all that they need. */
export class SetupError extends Error {
  name = 'SetupError';
}

export const isLoopback = (host) =>
  ['localhost', '::1', '[::1]'].includes(host) || (isIPv4(host) && host.startsWith('127.'));

const demand = (condition, message) => {
  if (!condition) throw new SetupError(message);
};

// Messages never repeat the value, which may hold a password.
const readUrl = (env, name, protocols) => {
  if (!env[name]) return null;
  const url = URL.canParse(env[name]) ? new URL(env[name]) : null;
  const starts = protocols.map((protocol) => `${protocol}//`).join(' or ');
  demand(protocols.includes(url?.protocol), `${name} must be an address that starts ${starts}.`);
  return url;
};

const readWebUrl = (env, name) => {
  const url = readUrl(env, name, ['https:', 'http:']);
  demand(url?.protocol !== 'http:' || isLoopback(url.hostname), `${name} must use https://.`);
  return url;
};

const readTls = ({ TLS_CERT_FILE, TLS_KEY_FILE }) => {
  if (!TLS_CERT_FILE && !TLS_KEY_FILE) return null;
  demand(TLS_CERT_FILE && TLS_KEY_FILE, 'Set both TLS_CERT_FILE and TLS_KEY_FILE.');
  try {
    return { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) };
  } catch (error) {
    throw new SetupError(`The TLS certificate or key cannot be read: ${error.message}`);
  }
};

const readDatabaseUrl = (env) => {
  const url = readUrl(env, 'DATABASE_URL', ['postgres:', 'postgresql:']);
  demand(
    !url?.hostname || isLoopback(url.hostname) || url.searchParams.has('sslmode'),
    'DATABASE_URL names another machine, so it needs an sslmode, such as ?sslmode=verify-full.',
  );
  return url ? env.DATABASE_URL : null;
};

const readS3 = (env) => {
  const url = readWebUrl(env, 'S3_URL');
  if (!url) return null;
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = env;
  demand(accessKeyId && secretAccessKey, 'S3_URL needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.');
  const bucketUrl = url.href.replace(/\/$/, '');
  return { bucketUrl, accessKeyId, secretAccessKey, region: env.S3_REGION || 'us-east-1' };
};

const readMail = (env) => {
  const url = readUrl(env, 'SMTP_URL', ['smtp:', 'smtps:']);
  demand(!url || env.MAIL_FROM, 'SMTP_URL needs MAIL_FROM, the address that mail is sent from.');
  return url && { url, from: env.MAIL_FROM };
};

const readQuota = ({ QUOTA_GB }) => {
  const gigabytes = Number(QUOTA_GB || 200);
  demand(gigabytes > 0, 'QUOTA_GB must be a number of gigabytes above 0, such as 200 or 0.5.');
  return gigabytes;
};

const readSignUp = ({ SIGN_UP }) => {
  demand(['open', 'closed'].includes(SIGN_UP || 'open'), 'SIGN_UP must be open or closed.');
  return SIGN_UP !== 'closed';
};

const LOG_LEVELS = ['info', 'warn', 'error', 'silent'];

export const readConfig = (env) => {
  const port = env.PORT || '3000';
  demand(/^\d+$/.test(port) && port <= 65535, 'PORT must be a number from 0 to 65535.');
  const config = {
    port: Number(port),
    host: env.HOST || '127.0.0.1',
    dataDir: resolve(env.DATA_DIR || '.data'),
    databaseUrl: readDatabaseUrl(env),
    publicUrl: readWebUrl(env, 'PUBLIC_URL')?.origin ?? null,
    tls: readTls(env),
    trustProxy: env.TRUST_PROXY || false,
    s3: readS3(env),
    mail: readMail(env),
    quotaGigabytes: readQuota(env),
    isSignUpOpen: readSignUp(env),
  };
  const local = isLoopback(config.host) && !config.trustProxy;
  const logLevel = env.LOG_LEVEL || (local ? 'warn' : 'info');
  demand(LOG_LEVELS.includes(logLevel), `LOG_LEVEL must be one of ${LOG_LEVELS.join(', ')}.`);
  if (!local) {
    const serving = 'A server that other machines can reach needs';
    demand(config.databaseUrl, `${serving} DATABASE_URL: the built-in database is for trying out.`);
    demand(
      config.tls || config.trustProxy,
      `${serving} TLS: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY behind a TLS proxy.`,
    );
    demand(!config.mail || config.publicUrl, `${serving} PUBLIC_URL for the links that it mails.`);
  }
  return { ...config, local, logLevel };
};
