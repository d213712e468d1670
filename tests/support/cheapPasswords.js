// Hashing a password is slow on purpose, and most tests sign people in only to test something else.
import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';
import { PASSWORD } from './serverClient.js';

const COST = { N: 16, r: 1, p: 1 };

const key = crypto.scryptSync(PASSWORD, 'salt', 32, COST).toString('base64url');

/** A stored hash names its own cost, so any server checks this one quickly. */
export const CHEAP_HASH = ['scrypt', COST.N, COST.r, COST.p, 'salt', key].join('$');

/** Makes every hash cheap in this test's process. tests/server and the benchmarks pay the real cost. */
export const makePasswordsCheap = () => {
  if (!process.env.NODE_TEST_CONTEXT) return;
  const { scrypt } = crypto;
  crypto.scrypt = (password, salt, length, cost, done) =>
    scrypt(password, salt, length, COST, done);
  syncBuiltinESMExports();
};
