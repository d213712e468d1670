// The first 24 bytes of a PNG end with its width and height.
const HEADER_CHARACTERS = 32;

/** The `{width, height}` in pixels of a PNG in base64. */
export const pngSize = (base64) => {
  const header = atob(base64.slice(0, HEADER_CHARACTERS));
  const view = new DataView(Uint8Array.from(header, (letter) => letter.charCodeAt(0)).buffer);
  return { width: view.getUint32(16), height: view.getUint32(20) };
};
