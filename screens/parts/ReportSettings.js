import { ActivityIndicator, StyleSheet } from 'react-native';
import Card from '../../components/Card';
import { useDialog } from '../../components/dialog/DialogProvider';
import { useAction } from '../../components/form/useAction';
import Section from '../../components/Section';
import SettingRow from '../../components/settings/SettingRow';
import StoredImage from '../../components/StoredImage';
import { t } from '../../data/i18n';
import { colors } from '../../data/theme';
import { pickPicture } from '../../device/pickPicture';
import {
  removeLogo,
  setBusinessName,
  setContactLine,
  setDefaultAcknowledgement,
  setLogo,
} from '../../hooks/settings';
import { LIMITS } from '../../rules/limits';

export const businessNamePrompt = (business) => ({
  title: t('settings.businessName'),
  label: t('settings.businessName'),
  name: 'name',
  value: business.businessName ?? '',
  limit: LIMITS.businessName,
  draft: { name: 'businessName' },
  save: setBusinessName,
});

/** The part of Settings that shows on reports. */
const ReportSettings = ({ account: { business, defaultAckText, company, isAdmin } }) => {
  const dialog = useDialog();
  const workMode = (isAdmin && 'admin') || (company ? 'crew' : 'alone');

  const editName = () => dialog.prompt(businessNamePrompt(business));

  const editContactLine = () =>
    dialog.prompt({
      title: t('settings.contactLine'),
      message: t('settings.contactLineHint'),
      label: t('settings.contactLine'),
      name: 'contactLine',
      value: business.contactLine ?? '',
      limit: LIMITS.contactLine,
      draft: { name: 'contactLine' },
      save: setContactLine,
    });

  const saving = useAction((task) => dialog.attempt(task));
  const pick = () =>
    dialog.attempt(async () => {
      const uri = await pickPicture();
      if (uri) await saving.run(() => setLogo(uri));
    });

  const editLogo = async () => {
    if (!business.canRemoveLogo) return pick();
    const remove = () => saving.run(removeLogo);
    const options = [
      { title: t('settings.chooseLogo'), icon: 'image-outline', onPress: pick },
      { title: t('settings.removeLogo'), icon: 'trash-outline', isDanger: true, onPress: remove },
    ];
    return (await dialog.choose({ title: t('settings.logo'), options }))?.onPress();
  };

  const editAcknowledgement = () =>
    dialog.prompt({
      title: t('settings.defaultAcknowledgement'),
      message: t('settings.defaultAcknowledgementHint'),
      label: t('common.field.ackText'),
      name: 'ackText',
      value: defaultAckText ?? '',
      limit: LIMITS.acknowledgement,
      multiline: true,
      draft: { name: 'defaultAcknowledgement' },
      save: setDefaultAcknowledgement,
    });

  return (
    <Section title={t('settings.reports')} hint={t(`settings.reportsHint.${workMode}`)}>
      <Card>
        <SettingRow
          icon="business-outline"
          title={t('settings.businessName')}
          value={business.businessName ?? t('settings.notSet')}
          onPress={editName}
        />
        <SettingRow
          icon="call-outline"
          title={t('settings.contactLine')}
          value={business.contactLine ?? t('settings.notSet')}
          onPress={editContactLine}
        />
        <SettingRow
          icon="image-outline"
          title={t('settings.logo')}
          value={business.logoUri ? undefined : t('settings.notSet')}
          onPress={saving.isBusy ? undefined : editLogo}
        >
          {saving.isBusy && (
            <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />
          )}
          {business.logoUri && (
            <StoredImage uri={business.logoUri} fit="contain" style={styles.logo} />
          )}
        </SettingRow>
        <SettingRow
          icon="document-text-outline"
          title={t('settings.defaultAcknowledgement')}
          value={defaultAckText ?? t('settings.standardWording')}
          onPress={editAcknowledgement}
        />
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({ logo: { width: 112, height: 72 } });

export default ReportSettings;
