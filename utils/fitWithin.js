/** The size of a picture scaled down, never up, so that its long side is at most `longSide`. */
export const fitWithin = ({ width, height }, longSide) => {
  const scale = Math.min(1, longSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
};
