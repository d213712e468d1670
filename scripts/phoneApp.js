// npm run android, npm run ios
import { runExpo } from './expo.js';

const [platform, ...options] = process.argv.slice(2);
try {
  runExpo([`run:${platform}`, ...options]);
} catch (error) {
  console.error(`${error.message} See docs/phones.md for the tools that it needs.`);
  process.exitCode = 1;
}
