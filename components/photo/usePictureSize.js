import { useState } from 'react';

/** A photo's upright `size`. A shot has none until its copies are made, so its image's `onLoad` tells. */
export const usePictureSize = (photo) => {
  const [loaded, setLoaded] = useState(null);
  return photo.width
    ? { size: photo }
    : { size: loaded, onLoad: ({ source }) => setLoaded(source) };
};
