export const hasCameraAccess = async () =>
  (await navigator.permissions.query({ name: 'camera' })).state === 'granted';

// Any failure but a refusal, such as having no camera, is the viewfinder's to explain.
export const askCameraAccess = async () =>
  (await hasCameraAccess()) ||
  navigator.mediaDevices.getUserMedia({ video: true }).then(
    (stream) => {
      stream.getTracks().forEach((track) => track.stop());
      return true;
    },
    (error) => error.name !== 'NotAllowedError',
  );

/** A page cannot open the browser's settings. */
export const openSettings = null;
