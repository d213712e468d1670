const LONGEST_BUSY_MS = 50;

/** Returns a function for long work to await often. Now and then it lets a repaint or a tap through. */
export const createPacer = () => {
  let restedAt = Date.now();
  return async () => {
    if (Math.abs(Date.now() - restedAt) < LONGEST_BUSY_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    restedAt = Date.now();
  };
};
