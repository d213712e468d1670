import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { t } from '../data/i18n';
import { colors } from '../data/theme';
import { useSession } from '../hooks/session';
import CameraScreen from '../screens/CameraScreen';
import DeleteDataScreen from '../screens/DeleteDataScreen';
import JobDetailScreen from '../screens/JobDetailScreen';
import JobFormScreen from '../screens/JobFormScreen';
import MagicLinkScreen from '../screens/MagicLinkScreen';
import PasswordScreen from '../screens/PasswordScreen';
import PdfScreen from '../screens/PdfScreen';
import PhotoViewerScreen from '../screens/PhotoViewerScreen';
import RefusalScreen from '../screens/RefusalScreen';
import RegisterScreen from '../screens/RegisterScreen';
import ReportScreen from '../screens/ReportScreen';
import SignatureScreen from '../screens/SignatureScreen';
import SignInScreen from '../screens/SignInScreen';
import WorkModeScreen from '../screens/WorkModeScreen';
import { useLinking } from './linking';
import MainTabs from './MainTabs';
import StackScene, { DETACHES_COVERED_SCREENS } from './StackScene';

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
  const { navigationKey, firstScreen } = useSession();
  const linking = useLinking();
  return (
    <NavigationContainer
      key={navigationKey}
      {...linking}
      theme={THEME}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator
        initialRouteName={firstScreen}
        screenLayout={({ children }) => <StackScene>{children}</StackScene>}
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          detachPreviousScreen: DETACHES_COVERED_SCREENS,
        }}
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
