import { createHash, randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { CODE_ALPHABET, CODE_LENGTH } from '../../rules/accounts.js';

export const newToken = () => randomBytes(32).toString('base64url');

export const newCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    '',
  );

export const digest = (text) => createHash('sha256').update(text).digest('hex');

// 32 MB a hash. Each hash names its own cost, so the cost can be raised later.
const COST = { N: 2 ** 15, r: 8, p: 3 };

const derive = (password, salt, cost) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, 32, {
    ...cost,
    maxmem: 256 * cost.N * cost.r,
  });

export const hashPassword = async (password) => {
  const salt = randomBytes(16).toString('base64url');
  const key = await derive(password, salt, COST);
  return ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('base64url')].join('$');
};

/** Takes as long when there is no hash to compare with. */
export const passwordMatches = async (password, hash) => {
  if (!hash) return hashPassword(password).then(() => false);
  const [, N, r, p, salt, key] = hash.split('$');
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, 'base64url'));
};
