import { existsSync } from 'node:fs';

const standInFor = (specifier) => specifier.replace(/^@[^/]+\//, '').replaceAll('/', '-');

/** Resolves as Metro does, without extensions, and swaps a native module for its stand-in. */
export const resolve = (specifier, context, nextResolve) => {
  const candidates = specifier.startsWith('.')
    ? ['.js', '/index.js'].map((ending) => new URL(specifier + ending, context.parentURL))
    : [new URL(`./modules/${encodeURIComponent(standInFor(specifier))}.js`, import.meta.url)];
  const isOurs = !context.parentURL?.includes('/node_modules/');
  const found = isOurs && candidates.find((url) => existsSync(url));
  return nextResolve(found ? found.href : specifier, context);
};
