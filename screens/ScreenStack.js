import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { t } from '../data/i18n';
import { colors } from '../data/theme';
import JobFormScreen from './JobFormScreen';
import MainTabs from './MainTabs';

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

const ScreenStack = () => (
  <NavigationContainer theme={THEME} documentTitle={{ formatter: () => t('common.appName') }}>
    <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="JobForm" component={JobFormScreen} />
    </Stack.Navigator>
  </NavigationContainer>
);

export default ScreenStack;
