import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Screen from '../components/Screen';
import Segmented from '../components/Segmented';
import { space } from '../data/theme';
import { useAccount } from '../hooks/settings';
import CrewList from './parts/CrewList';
import DeletedList from './parts/DeletedList';
import EvidenceList from './parts/EvidenceList';

const PARTS = ['evidence', 'deleted', 'crew'];

const CompanyScreen = () => {
  const { t } = useTranslation();
  const [part, setPart] = useState(PARTS[0]);
  const { data: account } = useAccount();
  if (!account?.company) return null;
  return (
    <Screen title={account.company.name}>
      <View style={styles.parts}>
        <Segmented
          options={PARTS.map((value) => ({ value, text: t(`company.part.${value}`) }))}
          value={part}
          onChange={setPart}
        />
      </View>
      {part === 'evidence' && <EvidenceList onShowDeleted={() => setPart('deleted')} />}
      {part === 'deleted' && <DeletedList />}
      {part === 'crew' && <CrewList account={account} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  parts: { paddingHorizontal: space.gutter, paddingTop: space.gap },
});

export default CompanyScreen;
