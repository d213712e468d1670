import { useTranslation } from 'react-i18next';
import { useDialog } from '../../components/dialog/DialogProvider';
import { photoOptions } from '../../components/photo/photoWords';
import { deletePhoto, setCaption, setDamage, setPair, setPhase } from '../../hooks/photos';
import { signOffsOf } from '../../rules/arrangeJob';
import { LIMITS } from '../../rules/limits';

/** The viewer's edits to a photo, with their questions. `deleteWith` runs the deletion that it is given. */
export const usePhotoActions = (view, photo, deleteWith) => {
  const { photos } = view;
  const { t } = useTranslation();
  const dialog = useDialog();
  const partner = photos.find(({ id }) => id === photo.partnerId);
  const others = photos.filter(({ phase }) => phase !== photo.phase);

  const caption = () =>
    dialog.prompt({
      title: t('photo.name', photo),
      name: 'caption',
      label: t('common.field.caption'),
      value: photo.caption ?? '',
      limit: LIMITS.caption,
      multiline: true,
      draft: { name: `caption ${photo.id}`, jobId: photo.jobId },
      save: (values) => setCaption(photo.id, values),
    });

  const phase = (next) =>
    dialog.attempt(async () => {
      if (next === photo.phase) return;
      const question = {
        title: t(`photo.moveTitle.${next}`, photo),
        message: t('photo.moveMessage', partner),
        yes: t('photo.move'),
      };
      if (!partner || (await dialog.confirm(question))) await setPhase(photo.id, next);
    });

  const damage = (isDamage) =>
    dialog.attempt(async () => {
      const question = {
        title: t('photo.unflagTitle', photo),
        message: t('photo.unflagMessage', { count: photo.marks.length }),
        yes: t('photo.unflag'),
        isDanger: true,
      };
      if (photo.marks.length === 0 || (await dialog.confirm(question))) {
        await setDamage(photo.id, isDamage);
      }
    });

  const pair = async () => {
    const unpair = partner ? [{ title: t('photo.unpair'), icon: 'unlink-outline' }] : [];
    const options = [...unpair, ...photoOptions(others, photos)];
    const choice = await dialog.choose({ title: t('photo.pairTitle', photo), options });
    if (!choice) return;
    const other = choice.photo ?? partner;
    const [before, after] = photo.phase === 'before' ? [photo, other] : [other, photo];
    await dialog.attempt(() => setPair(after.id, choice.photo ? before.id : null));
  };

  const remove = async () => {
    const wasSignedFor = signOffsOf(view).some(({ snapshot }) =>
      snapshot?.photos.some(({ id }) => id === photo.id),
    );
    const isSure = await dialog.confirm({
      title: t('photo.deleteTitle', photo),
      message: [t('photo.deleteMessage'), ...(wasSignedFor ? [t('photo.deleteAfterSignOff')] : [])],
      yes: t('common.delete'),
      isDanger: true,
    });
    if (isSure) await dialog.attempt(() => deleteWith(() => deletePhoto(photo.id)));
  };

  return { caption, phase, damage, pair: others.length > 0 && pair, remove };
};
