const DELAYS_MS = [5_000, 30_000, 120_000, 600_000];

export const SHORTEST_DELAY_MS = DELAYS_MS[0];
export const LONGEST_DELAY_MS = DELAYS_MS.at(-1);

/** How long to wait after this many failures in a row. */
export const delayAfter = (failures) => DELAYS_MS[failures - 1] ?? LONGEST_DELAY_MS;
