import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { space, tones, type } from '../../data/theme';
import Button from '../Button';
import Card from '../Card';
import IconLine from '../IconLine';
import Pill from '../Pill';
import InvitationActions from './InvitationActions';
import { nameOf } from './memberWords';

const STATUS_TONES = { active: tones.done, invited: tones.waiting, removed: tones.neutral };

/** A member, or an invitation that nobody has used yet. */
const MemberCard = ({ member, company, onRemove }) => {
  const { t } = useTranslation();
  const { status } = member;
  const role = member.userId === company.ownerId ? 'owner' : member.role;
  return (
    <Card role="group" aria-label={nameOf(member)}>
      <Text selectable style={type.title}>
        {nameOf(member)}
      </Text>
      <IconLine icon="mail-outline" text={member.email} numberOfLines={1} />
      <View style={styles.row}>
        <View style={styles.pills}>
          <Pill tone={tones.primary} text={t(`company.role.${role}`)} />
          <Pill tone={STATUS_TONES[status]} text={t(`company.status.${status}`)} />
        </View>
        {onRemove && <Button kind="danger" title={t('company.remove')} onPress={onRemove} />}
      </View>
      {status === 'invited' && (
        <InvitationActions key={member.id} invitation={member} company={company} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  pills: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.tight },
});

export default MemberCard;
