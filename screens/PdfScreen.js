import { useTranslation } from 'react-i18next';
import { WebView } from 'react-native-webview';
import { useDialog } from '../components/dialog/DialogProvider';
import Screen from '../components/Screen';
import { shareFile } from '../device/viewer';

/** iOS's PDF viewer. Android and the browser have their own. */
const PdfScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const dialog = useDialog();
  const { uri, version } = route.params.report;
  const share = () => dialog.attempt(() => shareFile(uri));
  return (
    <Screen
      closes
      title={t('reports.version', { version })}
      onBack={navigation.goBack}
      action={{ icon: 'share-outline', label: t('common.share'), onPress: share }}
    >
      <WebView source={{ uri }} allowingReadAccessToURL={uri} originWhitelist={['file://*']} />
    </Screen>
  );
};

export default PdfScreen;
