// expo-camera's browser build cannot ask for more than 640 by 480, nor for a focus point.
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { t } from '../data/i18n';
import { PHOTO_COPIES } from '../rules/limits';
import { cacheBlob } from './files';

/** A browser turns the page with the phone, so no picture needs turning. */
export const useSidewaysAngle = () => null;

const { longSide } = PHOTO_COPIES.original;
const REQUEST = {
  video: {
    facingMode: 'environment',
    width: longSide,
    height: longSide * 0.75,
    resizeMode: 'none',
  },
};
const SHOT_QUALITY = 0.92;
const CENTRE = { x: 0.5, y: 0.5 };

// A camera that refuses a setting still takes photos.
const adjust = (track, settings) =>
  track.applyConstraints({ advanced: [settings] }).catch(() => {});

// A webcam's zoom may start at 100, and that of a phone with a wide lens below 1.
const unzoomed = (range) => Math.max(1, range.min);

const Viewfinder = ({ ref, isTorchOn, zoom, onReady, onError }) => {
  const video = useRef(null);
  const [track, setTrack] = useState(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isWanted = true;
    const opening = navigator.mediaDevices.getUserMedia(REQUEST).then((stream) => {
      const [opened] = stream.getVideoTracks();
      if (isWanted) {
        video.current.srcObject = stream;
        opened.addEventListener('ended', () => reportError(new Error(t('camera.lost'))));
        setTrack(opened);
      }
      return opened;
    }, reportError);
    return () => {
      isWanted = false;
      opening.then((opened) => opened?.stop());
    };
  }, []);

  useEffect(() => {
    if (track?.getCapabilities().torch) adjust(track, { torch: isTorchOn });
  }, [track, isTorchOn]);

  useEffect(() => {
    const range = track?.getCapabilities().zoom;
    if (range) adjust(track, { zoom: Math.min(range.max, zoom * unzoomed(range)) });
  }, [track, zoom]);

  const reportReady = () => {
    const range = video.current.srcObject.getVideoTracks()[0].getCapabilities().zoom;
    onReady(range ? range.max / unzoomed(range) : 1);
  };

  useImperativeHandle(ref, () => ({
    takeShot: async () => {
      const canvas = new OffscreenCanvas(video.current.videoWidth, video.current.videoHeight);
      canvas.getContext('2d').drawImage(video.current, 0, 0);
      return cacheBlob(await canvas.convertToBlob({ type: 'image/jpeg', quality: SHOT_QUALITY }));
    },
    refocus: (point) => {
      if (!track?.getCapabilities().focusMode?.includes('continuous')) return CENTRE;
      adjust(track, { focusMode: 'continuous', pointsOfInterest: [point] });
      return point;
    },
  }));

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-hidden
      onPlaying={reportReady}
      style={style}
    />
  );
};

const style = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' };

export default Viewfinder;
