import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { CODE_INPUT } from '../../components/account/inputs';
import Button from '../../components/Button';
import { memberOption } from '../../components/company/memberWords';
import { useDialog } from '../../components/dialog/DialogProvider';
import LoadState from '../../components/LoadState';
import Section from '../../components/Section';
import { type } from '../../data/theme';
import { deleteCompany, transferCompany, useMembers } from '../../hooks/company';

/** What an owner does with the company before deleting their data. */
const OwnerChoices = ({ company }) => {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.deletion' });
  const dialog = useDialog();
  const members = useMembers();
  const heirs = members.data?.filter(
    ({ status, userId }) => status === 'active' && userId !== company.ownerId,
  );

  const transfer = async () => {
    const heir = await dialog.choose({ title: t('transfer'), options: heirs.map(memberOption) });
    const question = heir && {
      title: t('transferTitle', { name: heir.title }),
      message: t('transferMessage'),
      yes: t('transferYes'),
    };
    if (heir && (await dialog.confirm(question))) {
      await dialog.attempt(() => transferCompany(heir.userId));
    }
  };

  const remove = () =>
    dialog.prompt({
      ...CODE_INPUT,
      title: t('deleteCompany'),
      message: t('deleteCompanyMessage', { company: company.name }),
      label: t('word'),
      name: 'word',
      yes: t('deleteCompany'),
      save: deleteCompany,
    });

  return (
    <Section title={t('owner', { company: company.name })} hint={t('ownerHint')}>
      {!heirs && <LoadState query={members} />}
      {heirs?.length === 0 && <Text style={type.body}>{t('noHeir')}</Text>}
      {heirs?.length > 0 && <Button kind="outline" title={t('transfer')} onPress={transfer} />}
      {heirs && <Button kind="danger" title={t('deleteCompany')} onPress={remove} />}
    </Section>
  );
};

export default OwnerChoices;
