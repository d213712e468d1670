export const clamp = (value, lowest, highest) => Math.min(highest, Math.max(lowest, value));
