import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import Button from '../../components/Button';
import MemberCard from '../../components/company/MemberCard';
import { nameOf } from '../../components/company/memberWords';
import { useDialog } from '../../components/dialog/DialogProvider';
import { useAction } from '../../components/form/useAction';
import ListHeader from '../../components/ListHeader';
import PagedList from '../../components/PagedList';
import { type } from '../../data/theme';
import { invite, removeMember, useMembers } from '../../hooks/company';

// The newest invitation comes first, right under the button that made it.
const arrange = (members) => [
  ...members.filter(({ status }) => status === 'invited').reverse(),
  ...members.filter(({ status }) => status !== 'invited'),
];

/** Company > Crew. */
const CrewList = ({ account: { company, userId } }) => {
  const { t } = useTranslation();
  const dialog = useDialog();
  const query = useMembers();
  const inviting = useAction(() => dialog.attempt(invite));

  const canRemove = (member) =>
    member.status !== 'removed' && ![userId, company.ownerId].includes(member.userId);

  const remove = async (member) => {
    const name = nameOf(member);
    const isSure = await dialog.confirm({
      title: t(`company.removeTitle.${member.status}`, { name }),
      message: t(`company.removeMessage.${member.status}`, { name }),
      yes: t('company.remove'),
      isDanger: true,
    });
    if (isSure) await dialog.attempt(() => removeMember(member.id));
  };

  return (
    <PagedList
      query={query}
      items={query.isSuccess ? arrange(query.data) : []}
      renderItem={(member) => (
        <MemberCard
          member={member}
          company={company}
          onRemove={canRemove(member) && (() => remove(member))}
        />
      )}
      ListHeaderComponent={
        <ListHeader>
          <Button
            icon="person-add-outline"
            title={t('company.invite')}
            busy={inviting.isBusy}
            onPress={inviting.run}
          />
          <Text style={type.hint}>{t('company.inviteHint')}</Text>
        </ListHeader>
      }
      empty={{ icon: 'people-outline', title: t('company.noCrew') }}
    />
  );
};

export default CrewList;
