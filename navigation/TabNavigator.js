import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/common/Icon';
import { COLORS, FONTS } from '../constants/theme';
import useWindowLayout from '../hooks/useWindowLayout';
import { TAB_SCREENS } from './tabScreens';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 56;

export default function TabNavigator() {
  const { t } = useTranslation();
  const { isLandscape } = useWindowLayout();
  const insets = useSafeAreaInsets();

  // The tab bar covers the safe-area inset of its own edge.
  const screenInsets = { ...insets, [isLandscape ? 'left' : 'bottom']: 0 };
  const placementOptions = isLandscape
    ? { tabBarPosition: 'left', tabBarVariant: 'material', tabBarItemStyle: styles.railItem }
    : { tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom } };

  return (
    <Tab.Navigator
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      )}
      screenOptions={{
        headerShown: false,
        tabBarActiveBackgroundColor: 'transparent',
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: COLORS.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        ...placementOptions
      }}
    >
      {TAB_SCREENS.map(({ name, component, labelKey, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(labelKey),
            tabBarAccessibilityLabel: t(labelKey),
            tabBarIcon: ({ color }) => <Icon name={icon} color={color} size={26} />
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: FONTS.semiBold, fontSize: 10.5, lineHeight: 14, maxWidth: 72 },
  railItem: { flex: 1, maxHeight: 76, justifyContent: 'center' }
});
