// The camera, with the habits that its native source shows.
import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { drawJpeg, putInCameraCache } from '../../support/pictures.js';

export const camera = {
  reset: () =>
    Object.assign(camera, {
      isGranted: true,
      isCapturing: false,
      /** Awaited during each capture; may hold it. */
      expose: async () => {},
      answer: async () => ({ uri: putInCameraCache(await drawJpeg()) }),
      captures: [],
    }),
};

const permission = async () => ({ granted: camera.isGranted });

export const Camera = {
  requestCameraPermissionsAsync: permission,
  getCameraPermissionsAsync: permission,
};

export const CameraView = ({ ref, ...props }) => {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async (options) => {
      camera.captures.push(options);
      if (camera.isCapturing) throw new Error('Camera is not ready yet');
      camera.isCapturing = true;
      await camera.expose();
      camera.isCapturing = false;
      return camera.answer();
    },
  }));
  return <View testID="camera" {...props} />;
};
