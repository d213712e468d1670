import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { t } from '../data/i18n';
import { colors } from '../data/theme';
import { useSession } from '../stores/session';
import CameraScreen from './CameraScreen';
import DeleteDataScreen from './DeleteDataScreen';
import JobDetailScreen from './JobDetailScreen';
import JobFormScreen from './JobFormScreen';
import MagicLinkScreen from './MagicLinkScreen';
import MainTabs from './MainTabs';
import PasswordScreen from './PasswordScreen';
import PdfScreen from './PdfScreen';
import PhotoViewerScreen from './PhotoViewerScreen';
import RefusalScreen from './RefusalScreen';
import RegisterScreen from './RegisterScreen';
import ReportScreen from './ReportScreen';
import SignInScreen from './SignInScreen';
import SignatureScreen from './SignatureScreen';
import WorkModeScreen from './WorkModeScreen';

const Stack = createStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.screen,
    border: colors.border,
  },
};

// A stroke, a swipe or a wet palm near the edge must not go back.
const NO_SWIPE_BACK = { gestureEnabled: false };

const ScreenStack = () => {
  const { visit, firstScreen } = useSession();
  return (
    <NavigationContainer
      key={visit}
      theme={THEME}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator
        initialRouteName={firstScreen}
        screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
      >
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Register" component={RegisterScreen} />
        <Stack.Screen name="MagicLink" component={MagicLinkScreen} />
        <Stack.Screen name="WorkMode" component={WorkModeScreen} />
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen name="JobForm" component={JobFormScreen} />
        <Stack.Screen name="JobDetail" component={JobDetailScreen} />
        <Stack.Screen name="Camera" component={CameraScreen} options={NO_SWIPE_BACK} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={NO_SWIPE_BACK} />
        <Stack.Screen name="Signature" component={SignatureScreen} options={NO_SWIPE_BACK} />
        <Stack.Screen name="Refusal" component={RefusalScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="Pdf" component={PdfScreen} />
        <Stack.Screen name="Password" component={PasswordScreen} />
        <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default ScreenStack;
