/** Settles as `promise` does, or rejects with `makeError()` if that takes too long. */
export const withTimeout = (promise, milliseconds, makeError) => {
  let timer;
  const expiry = new Promise((_, reject) => {
    timer = setTimeout(() => reject(makeError()), milliseconds);
  });
  return Promise.race([promise, expiry]).finally(() => clearTimeout(timer));
};
