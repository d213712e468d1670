// The way from a development build to `npm start`. Everything here stays on loopback.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isPrivateAddress, openWifiRelay } from '../../scripts/wifiRelay.js';
import { serverForFile } from '../support/serverChecks.js';
import { signUpAt } from '../support/serverClient.js';
import { sampleFile } from '../support/serverRecords.js';

const server = serverForFile();

const openRelay = async (t) => {
  const relay = await openWifiRelay({ WIFI_ADDRESS: '127.0.0.1', PORT: new URL(server.url).port });
  t.after(relay.close);
  return relay;
};

test('nothing opens unless it is asked for, and only a private address will do', async () => {
  assert.equal(await openWifiRelay({}), null);
  await assert.rejects(openWifiRelay({ WIFI_ADDRESS: 'localhost' }), /private network/);
  const allowed = ['10.0.0.7', '172.20.10.2', '192.168.1.20'];
  const refused = ['', '0.0.0.0', '::', '172.32.0.1', '203.0.113.5', '192.168.1.20.example.com'];
  assert.deepEqual([...allowed, ...refused].filter(isPrivateAddress), allowed);
});

test('a phone signs up and moves a file through the relay, until it closes', async (t) => {
  const relay = await openRelay(t);
  const admin = await signUpAt(relay.url, 'Sample Admin');
  const { id } = await admin.ok('POST', '/orgs', { name: 'Sample Company' });
  const logo = sampleFile('logo', 500_000);
  const { remoteKey } = (await admin.upload('logo', id, logo)).body;
  assert.ok(logo.equals(await admin.ok('GET', `/media/${remoteKey}`)));

  relay.close();
  await assert.rejects(admin.call('GET', '/me'), /fetch failed/);
});

test('a server that has stopped fails the call, and not the relay', async (t) => {
  const relay = await openRelay(t);
  await server.close();
  await assert.rejects(fetch(`${relay.url}/health`), /fetch failed/);
});
