import { useTranslation } from 'react-i18next';
import { useDialog } from '../../components/dialog/DialogProvider';
import { useAction } from '../../components/form/useAction';
import { formatSize } from '../../components/report/reportWords';
import { freeUpSpace, previewFreeing } from '../../hooks/storage';

/** The props of a button that says what it would free, asks, and then says what it did. */
export const useFreeSpace = () => {
  const { t } = useTranslation();
  const dialog = useDialog();
  const title = t('storage.title');
  const describe = (key, { jobCount, bytes }) =>
    t(`storage.${key}`, { count: jobCount, size: formatSize(bytes) });

  const freeing = useAction(() =>
    dialog.attempt(async () => {
      const preview = await previewFreeing();
      if (preview.jobCount === 0) return dialog.confirm({ title, message: t('storage.nothing') });
      const message = [describe('would', preview), t('storage.whatStays')];
      if (!(await dialog.confirm({ title, message, yes: t('storage.yes') }))) return null;
      const freed = await freeUpSpace();
      return dialog.confirm({
        title,
        message: [
          freed.jobCount > 0 ? describe('did', freed) : t('storage.didNothing'),
          freed.keptCount > 0 && t('storage.kept', { count: freed.keptCount }),
        ].filter(Boolean),
      });
    }),
  );
  return { title, busy: freeing.isBusy, onPress: freeing.run };
};
