import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../components/dialog/DialogProvider';
import EmptyState from '../components/EmptyState';
import MarkingPanel from '../components/photo/MarkingPanel';
import PhotoPanel from '../components/photo/PhotoPanel';
import PhotoStage from '../components/photo/PhotoStage';
import { describeLock, photoFileName } from '../components/photo/photoWords';
import Screen from '../components/Screen';
import { shareFile } from '../device/viewer';
import { useRingEditor } from '../hooks/useRingEditor';
import { usePhotoActions } from './parts/usePhotoActions';
import { withJob } from './parts/withJob';

/** With the route's `isForMarking`, it opens ready to mark, and Done goes straight back. */
const PhotoViewer = ({ navigation, route, view }) => {
  const { t } = useTranslation();
  const dialog = useDialog();
  const { job, photos } = view;
  const { isForCustomer, isForMarking } = route.params;
  const [photoId, setPhotoId] = useState(route.params.photoId);
  const [markedId, setMarkedId] = useState(isForMarking ? photoId : null);
  const [isComparing, setComparing] = useState(false);
  const picture = useRef(null);

  const index = Math.max(
    0,
    photos.findIndex(({ id }) => id === photoId),
  );
  const photo = photos[index];
  const partner = photos.find(({ id }) => id === photo.partnerId);
  const editor = useRingEditor(photo);
  const actions = usePhotoActions(view, photo, async (deletion) => {
    const neighbour = photos[index + 1] ?? photos[index - 1];
    await deletion();
    if (neighbour) setPhotoId(neighbour.id);
    else navigation.goBack();
  });

  const lock = describeLock(view);
  const canEdit = !lock && !isForCustomer;
  const isMarking = canEdit && markedId === photo.id;
  const isPairShown = isComparing && partner && !isMarking;

  const stopMarking = () => {
    if (isForMarking) return navigation.goBack();
    editor.close();
    return setMarkedId(null);
  };

  const share = () =>
    dialog.attempt(() => shareFile(photo.uris.original, photoFileName(job, photo)));

  const header = isMarking
    ? { title: t('photo.marking.title', photo), onBack: stopMarking }
    : {
        title: t('photo.position', { ...photo, index: index + 1, total: photos.length }),
        onBack: navigation.goBack,
        action: photo.uris && { icon: 'share-outline', label: t('common.share'), onPress: share },
      };

  const footer = isMarking ? (
    <MarkingPanel editor={editor} onAdd={() => picture.current.addRing()} onDone={stopMarking} />
  ) : (
    <PhotoPanel
      {...{ photo, partner, isComparing }}
      onCompare={setComparing}
      edit={canEdit ? actions : null}
      lock={isForCustomer ? null : lock}
    />
  );

  return (
    <Screen closes={!isMarking} {...header} footer={footer}>
      <PhotoStage
        ref={picture}
        photos={isPairShown ? photos.filter((each) => [photo, partner].includes(each)) : [photo]}
        editor={isMarking ? editor : null}
        hasPrevious={index > 0}
        hasNext={index < photos.length - 1}
        onStep={(by) => setPhotoId((photos[index + by] ?? photo).id)}
        onMark={canEdit && photo.fileState !== 'remote' && (() => setMarkedId(photo.id))}
      />
    </Screen>
  );
};

const PhotoViewerScreen = (props) => {
  const { t } = useTranslation();
  if (props.view.photos.length > 0) return <PhotoViewer {...props} />;
  return (
    <Screen closes onBack={props.navigation.goBack} title={props.view.job.reference}>
      <EmptyState icon="images-outline" title={t('photo.none')} />
    </Screen>
  );
};

export default withJob(PhotoViewerScreen);
