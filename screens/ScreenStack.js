import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { t } from '../data/i18n';
import { colors } from '../data/theme';
import { useSession } from '../stores/session';
import JobFormScreen from './JobFormScreen';
import MagicLinkScreen from './MagicLinkScreen';
import MainTabs from './MainTabs';
import RegisterScreen from './RegisterScreen';
import SignInScreen from './SignInScreen';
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
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default ScreenStack;
