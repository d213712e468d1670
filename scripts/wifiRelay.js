// An iPhone cannot reach a computer's loopback, and `npm start` listens nowhere else. This lets a
// development build through for as long as `npm run ios` runs. The installed server has no such way in.
import { once } from 'node:events';
import { BlockList, connect, createServer, isIPv4 } from 'node:net';
import { pipeline } from 'node:stream';

const PRIVATE_RANGES = new BlockList();
PRIVATE_RANGES.addSubnet('10.0.0.0', 8);
PRIVATE_RANGES.addSubnet('127.0.0.0', 8);
PRIVATE_RANGES.addSubnet('172.16.0.0', 12);
PRIVATE_RANGES.addSubnet('192.168.0.0', 16);

export const isPrivateAddress = (address) => isIPv4(address) && PRIVATE_RANGES.check(address);

/** Passes a free port of WIFI_ADDRESS on to PORT of loopback. Gives `{url, close}`; null if unasked. */
export const openWifiRelay = async ({ WIFI_ADDRESS, PORT }) => {
  if (WIFI_ADDRESS === undefined) return null;
  if (!isPrivateAddress(WIFI_ADDRESS)) {
    throw new Error(
      'WIFI_ADDRESS must be this computer’s address on a private network, such as 192.168.1.20.',
    );
  }
  const phones = new Set();
  const relay = createServer((phone) => {
    phones.add(phone);
    // If either side fails both are closed, and the app says that it cannot reach the server.
    pipeline(phone, connect(Number(PORT || 3000), '127.0.0.1'), phone, () => phones.delete(phone));
  }).listen(0, WIFI_ADDRESS);
  await once(relay, 'listening').catch(({ code }) => {
    throw new Error(`Cannot listen on ${WIFI_ADDRESS} (${code}). Is that this computer’s address?`);
  });
  const close = () => {
    relay.close();
    for (const phone of phones) phone.destroy();
  };
  return { url: `http://${WIFI_ADDRESS}:${relay.address().port}`, close };
};
