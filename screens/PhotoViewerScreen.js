import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../components/dialog/DialogProvider';
import EmptyState from '../components/EmptyState';
import PhotoPanel from '../components/photo/PhotoPanel';
import PhotoStage from '../components/photo/PhotoStage';
import { photoOptions } from '../components/photo/photoWords';
import Screen from '../components/Screen';
import { shareFile } from '../device/viewer';
import { deletePhoto, setCaption, setPair, setPhase } from '../hooks/photos';
import { LIMITS } from '../rules/limits';
import { safeFileName } from '../rules/text';
import { withJob } from './parts/withJob';

const PhotoViewerScreen = ({ navigation, route, view: { job, photos, outcome, isOwn } }) => {
  const { t } = useTranslation();
  const dialog = useDialog();
  const [photoId, setPhotoId] = useState(route.params.photoId);
  const [isComparing, setComparing] = useState(false);

  const index = Math.max(
    0,
    photos.findIndex(({ id }) => id === photoId),
  );
  const photo = photos[index];
  if (!photo) {
    return (
      <Screen closes onBack={navigation.goBack} title={job.reference}>
        <EmptyState icon="images-outline" title={t('photo.none')} />
      </Screen>
    );
  }

  const partner = photos.find(({ id }) => id === photo.partnerId);
  const others = photos.filter(({ phase }) => phase !== photo.phase);
  const asPair = (other) => (photo.phase === 'before' ? [photo, other] : [other, photo]);
  const step = (by) => setPhotoId((photos[index + by] ?? photo).id);

  const editCaption = () =>
    dialog.prompt({
      title: t('photo.name', photo),
      name: 'caption',
      label: t('common.field.caption'),
      value: photo.caption ?? '',
      limit: LIMITS.caption,
      multiline: true,
      save: (values) => setCaption(photo.id, values),
    });

  const changePair = async () => {
    const unpair = partner ? [{ title: t('photo.unpair'), icon: 'unlink-outline' }] : [];
    const options = [...unpair, ...photoOptions(others, photos)];
    const choice = await dialog.choose({ title: t('photo.pairTitle', photo), options });
    if (!choice) return;
    const [before, after] = asPair(choice.photo ?? partner);
    await dialog.attempt(() => setPair(after.id, choice.photo ? before.id : null));
  };

  const remove = async () => {
    const wasSignedFor = outcome?.snapshot?.photos.some(({ id }) => id === photo.id);
    const isSure = await dialog.confirm({
      title: t('photo.deleteTitle', photo),
      message: [t('photo.deleteMessage'), ...(wasSignedFor ? [t('photo.deleteAfterSignOff')] : [])],
      yes: t('common.delete'),
      isDanger: true,
    });
    if (!isSure) return;
    await dialog.attempt(async () => {
      const neighbour = photos[index + 1] ?? photos[index - 1];
      if (neighbour) setPhotoId(neighbour.id);
      await deletePhoto(photo.id);
      if (!neighbour) navigation.goBack();
    });
  };

  const share = () =>
    dialog.attempt(() =>
      shareFile(photo.uris.original, `${safeFileName(`${job.reference} ${photo.number}`)}.jpg`),
    );

  const canEdit = isOwn && job.status === 'open' && !route.params.isForCustomer;
  const edit = {
    caption: editCaption,
    phase: (phase) => dialog.attempt(() => setPhase(photo.id, phase)),
    pair: others.length > 0 && changePair,
    remove,
  };

  return (
    <Screen
      closes
      onBack={navigation.goBack}
      title={t('photo.position', { number: photo.number, index: index + 1, total: photos.length })}
      action={photo.uris && { icon: 'share-outline', label: t('common.share'), onPress: share }}
      footer={
        <PhotoPanel
          {...{ photo, partner, isComparing }}
          onCompare={setComparing}
          edit={canEdit ? edit : null}
        />
      }
    >
      <PhotoStage
        photos={isComparing && partner ? asPair(partner) : [photo]}
        hasPrevious={index > 0}
        hasNext={index < photos.length - 1}
        onStep={step}
      />
    </Screen>
  );
};

export default withJob(PhotoViewerScreen);
