import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import CameraDenied from '../components/camera/CameraDenied';
import CameraFrame from '../components/camera/CameraFrame';
import CameraTopBar from '../components/camera/CameraTopBar';
import CaptionStrip from '../components/camera/CaptionStrip';
import MatchingStrip from '../components/camera/MatchingStrip';
import ShutterBar from '../components/camera/ShutterBar';
import Chip from '../components/Chip';
import { useDialog } from '../components/dialog/DialogProvider';
import MarkDamageChip from '../components/photo/MarkDamageChip';
import { describeFailedPhotos, photoName, photoOptions } from '../components/photo/photoWords';
import ZoomButton from '../components/photo/ZoomButton';
import { describeError } from '../data/i18n';
import { colors, space } from '../data/theme';
import Viewfinder from '../device/Viewfinder';
import { photosNow } from '../hooks/photos';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { useMatching } from '../hooks/useMatching';
import { useShutter } from '../hooks/useShutter';
import { LIMITS } from '../rules/limits';
import { useCameraState } from './parts/useCameraState';
import { withJob } from './parts/withJob';

const COUNTDOWN_FROM = 10;
// After a shot that never ends, iOS refuses every later one until the camera is mounted again.
const CAMERA_FAULTS = ['cameraTimeout', 'badShot'];

const lastShotOf = (photos) =>
  photos.reduce((a, b) => (a.position > b.position ? a : b), photos[0]);

const CameraScreen = ({ navigation, route, view: { job, photos } }) => {
  const { t } = useTranslation();
  const dialog = useDialog();
  const isFocused = useIsFocused();
  const access = useCameraAccess();
  const viewfinder = useRef(null);
  const shutter = useShutter(viewfinder);
  const camera = useCameraState({
    isWanted: access.isGranted && isFocused,
    isShooting: shutter.isSaving,
  });
  const [phase, setPhase] = useState(route.params.phase);
  const [caption, setCaption] = useState(null);
  const [isDamage, setDamage] = useState(false);
  const [shotId, setShotId] = useState(null);
  const [isTorchOn, setTorchOn] = useState(false);
  const matching = useMatching(job, photos, { phase, isDamage });
  const { target, befores, matchedCount } = matching;

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  usePreventRemove(true, ({ data }) => shutter.leave(() => navigation.dispatch(data.action)));

  if (access.isGranted === false) {
    return <CameraDenied onAskAgain={access.ask} onBack={navigation.goBack} />;
  }

  const shoot = async () => {
    setDamage(false);
    const photo = await shutter.press(() => ({
      ...{ jobId: job.id, phase, caption, isDamage },
      ...(phase === 'after' && matching.claim()),
    }));
    if (photo) setShotId(photo.id);
    // The worker will take it again.
    else if (isDamage) setDamage(true);
  };

  const changePhase = (next) => {
    // The last room of the before photos is seldom the first of the after photos.
    if (next !== phase) setCaption(null);
    setPhase(next);
  };

  const chooseTarget = async () => {
    const options = photoOptions(matching.choices, photos);
    const choice = await dialog.choose({ title: t('camera.matching.chooseTitle'), options });
    if (choice) shutter.afterShots(() => matching.choose(choice.photo));
  };

  const lastPhoto = lastShotOf(photos);
  const showLastPhoto = (params) =>
    shutter.leave(() => {
      const photoId = lastShotOf(photosNow(job.id))?.id;
      navigation.navigate('PhotoViewer', { jobId: job.id, photoId, ...params });
    });

  const photosLeft = Math.max(0, LIMITS.photosPerJob - photos.length);
  const warning =
    camera.failure ??
    (shutter.error && describeError(shutter.error)) ??
    describeFailedPhotos(photos);

  const mayBeStuck = camera.failure || CAMERA_FAULTS.includes(shutter.error?.code);

  const controls = (
    <>
      {/* While Damage waits for the next shot, this would ring the one before it. */}
      {lastPhoto?.id === shotId && lastPhoto.phase === phase && !isDamage && (
        <MarkDamageChip
          photo={lastPhoto}
          onPress={() => showLastPhoto({ isForMarking: true })}
          style={styles.mark}
        />
      )}
      {camera.canZoom && <ZoomButton isZoomed={camera.zoom > 1} onPress={camera.toggleZoom} />}
    </>
  );

  return (
    <SafeAreaView style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <CameraTopBar
        phase={phase}
        onPhase={changePhase}
        isTorchOn={isTorchOn}
        onTorch={setTorchOn}
        counts={{ before: befores.length, after: photos.length - befores.length }}
      />
      <CameraFrame
        phase={phase}
        ghost={target}
        labels={[
          matching.isPossible &&
            t('camera.matching.progress', { matched: matchedCount, total: befores.length }),
          photosLeft <= COUNTDOWN_FROM && t('camera.photosLeft', { count: photosLeft }),
          target
            ? t('camera.matching.target', {
                name: photoName(target),
                context: target.isDamage ? 'damage' : null,
              })
            : caption,
        ]}
        controls={controls}
        warning={warning}
        onRestart={mayBeStuck ? () => shutter.leave(camera.restart) : null}
        onRefocus={(point) => viewfinder.current?.refocus(point)}
        onPinch={camera.zoomBy}
      >
        {camera.isShown && (
          <Viewfinder
            ref={viewfinder}
            // A torch asked for before the camera is ready is sent again once it is.
            isTorchOn={isTorchOn && camera.isReady}
            zoom={camera.zoom}
            onReady={camera.onReady}
            onError={camera.onError}
          />
        )}
      </CameraFrame>
      {target ? (
        <MatchingStrip
          onSkip={() => shutter.afterShots(matching.skip)}
          onChoose={chooseTarget}
          onTurnOff={() => shutter.afterShots(matching.turnOff)}
        />
      ) : (
        <CaptionStrip
          {...{ photos, phase, caption }}
          jobId={job.id}
          serviceType={job.serviceType}
          onCaption={setCaption}
        >
          {matching.isPossible && (
            <Chip
              isDark
              icon="layers-outline"
              text={t('camera.matching.turnOn')}
              onPress={
                matchedCount < befores.length && !isDamage
                  ? () => shutter.afterShots(matching.turnOn)
                  : chooseTarget
              }
            />
          )}
        </CaptionStrip>
      )}
      <ShutterBar
        phase={phase}
        canShoot={camera.isReady && shutter.canPress}
        isSaving={shutter.isSaving}
        onShoot={shoot}
        isDamage={isDamage}
        onDamage={setDamage}
        lastPhoto={lastPhoto}
        onLastPhoto={() => showLastPhoto()}
        onDone={navigation.goBack}
      />
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.camera },
  mark: { position: 'absolute', left: space.small, bottom: space.small },
});

export default withJob(CameraScreen);
