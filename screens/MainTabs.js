import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon';
import { colors } from '../data/theme';
import JobsScreen from './JobsScreen';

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
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      <Tabs.Screen
        name="Jobs"
        component={JobsScreen}
        options={tabOptions(t('jobs.title'), 'briefcase')}
      />
    </Tabs.Navigator>
  );
};

const styles = StyleSheet.create({ label: { fontSize: 12, lineHeight: 16 } });

export default MainTabs;
