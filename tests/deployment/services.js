import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import { stopProcess } from '../support/serverProcess.js';

/** Polls until `check` gives something, for a minute at most. */
export const eventually = async (check) => {
  for (let tries = 0; tries < 600; tries += 1) {
    const result = await check();
    if (result) return result;
    await setTimeout(100);
  }
  throw new Error(`Gave up waiting for ${check}`);
};

/** A certificate for 127.0.0.1 that is its own authority. */
export const makeCertificate = (folder) => {
  const [certFile, keyFile] = ['cert.pem', 'key.pem'].map((name) => join(folder, name));
  const request =
    'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=sample -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-out', certFile, '-keyout', keyFile], {
    stdio: 'pipe',
  });
  return { certFile, keyFile };
};

const freePorts = async (count) => {
  const probes = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(probes.map((probe) => once(probe, 'listening')));
  const ports = probes.map((probe) => probe.address().port);
  await Promise.all(probes.map((probe) => once(probe.close(), 'close')));
  return ports;
};

const PORT_FLAGS = ['master', 'volume', 'filer', 's3'].flatMap((part) => [
  `${part}.port`,
  `${part}.port.grpc`,
]);

/** SeaweedFS on loopback with one bucket, which only signed requests over TLS can use. */
export const startSeaweed = async (folder, { certFile, keyFile }) => {
  const dir = join(folder, 'seaweed');
  mkdirSync(dir);
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = {
    name: 'api',
    credentials: [{ accessKey, secretKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  writeFileSync(join(dir, 's3.json'), JSON.stringify({ identities: [identity] }));
  const ports = await freePorts(PORT_FLAGS.length);
  const flags = {
    dir,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    ...Object.fromEntries(PORT_FLAGS.map((flag, index) => [flag, ports[index]])),
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 256,
    'volume.max': 20,
    'filer.localSocket': join(dir, 'filer.sock'),
    s3: true,
    's3.config': join(dir, 's3.json'),
    's3.cert.file': certFile,
    's3.key.file': keyFile,
    's3.localSocket': join(dir, 's3.sock'),
    's3.port.iceberg': 0,
  };
  const options = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const child = spawn('weed', ['server', ...options], { cwd: dir, stdio: 'ignore' });
  await once(child, 'spawn');
  const stop = () => stopProcess(child, 'SIGKILL');

  const bucketUrl = `https://127.0.0.1:${flags['s3.port']}/media`;
  const signer = new AwsClient({
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    service: 's3',
    region: 'us-east-1',
  });
  const send = async (method, path = '', body) =>
    fetch(await signer.sign(bucketUrl + path, { method, body }));
  const works = (...request) =>
    send(...request).then(
      ({ ok }) => ok,
      () => false,
    );
  try {
    await eventually(() => works('PUT'));
    await eventually(() => works('PUT', '/ready', 'ready'));
    await send('DELETE', '/ready');
  } catch (error) {
    await stop();
    throw error;
  }
  return {
    env: { S3_URL: bucketUrl, S3_ACCESS_KEY_ID: accessKey, S3_SECRET_ACCESS_KEY: secretKey },
    listKeys: async () =>
      [...(await (await send('GET')).text()).matchAll(/<Key>(.*?)<\/Key>/g)].map(([, key]) => key),
    stop,
  };
};
