// npm run android, npm run ios
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { generateNativeProject, PROJECT_ROOT, runExpoAsync } from './expo.js';
import { openWifiRelay } from './wifiRelay.js';

const [platform, ...options] = process.argv.slice(2);
let relay;
try {
  relay = await openWifiRelay(process.env);
  if (relay) {
    console.warn(
      `Until this command ends, anyone on your network can reach the server at ${relay.url}, ` +
        'without encryption. Use sample data, and a password that you use nowhere else.',
    );
  }
  if (!existsSync(join(PROJECT_ROOT, platform))) generateNativeProject(platform);
  await runExpoAsync([`run:${platform}`, ...options], {
    env: relay && { EXPO_PUBLIC_API_URL: relay.url },
  });
} catch (error) {
  console.error(`${error.message} See docs/phones.md.`);
  process.exitCode = 1;
} finally {
  relay?.close();
}
