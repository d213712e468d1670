import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon';
import TabScene from '../components/TabScene';
import { colors } from '../data/theme';
import { useAccount } from '../hooks/settings';
import CompanyScreen from '../screens/CompanyScreen';
import JobsScreen from '../screens/JobsScreen';
import SearchScreen from '../screens/SearchScreen';
import SettingsScreen from '../screens/SettingsScreen';

const Tabs = createBottomTabNavigator();

const BAR_HEIGHT = 60;

const tabOptions = (title, icon) => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused, color }) => (
    <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
  ),
});

const MainTabs = () => {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { data: account } = useAccount();
  return (
    <Tabs.Navigator
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        // The bar's height is fixed, so Android's large text would be cut off. iOS never scales it.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      <Tabs.Screen
        name="Jobs"
        component={JobsScreen}
        options={tabOptions(t('jobs.title'), 'briefcase')}
      />
      <Tabs.Screen
        name="Search"
        component={SearchScreen}
        options={tabOptions(t('search.title'), 'search')}
      />
      {account?.isAdmin && (
        <Tabs.Screen
          name="Company"
          component={CompanyScreen}
          options={tabOptions(t('company.title'), 'business')}
        />
      )}
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={tabOptions(t('settings.title'), 'settings')}
      />
    </Tabs.Navigator>
  );
};

const styles = StyleSheet.create({ label: { fontSize: 12, lineHeight: 16 } });

export default MainTabs;
