/** A box in fractions of a picture, as whole pixels that lie inside it. Android refuses any others. */
export const boxInPixels = (box, picture) => {
  const width = Math.max(1, Math.round(box.width * picture.width));
  const height = Math.max(1, Math.round(box.height * picture.height));
  return {
    originX: Math.min(picture.width - width, Math.round(box.left * picture.width)),
    originY: Math.min(picture.height - height, Math.round(box.top * picture.height)),
    width,
    height,
  };
};
