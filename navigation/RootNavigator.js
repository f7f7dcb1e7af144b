import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import BackgroundTasks from '../components/app/BackgroundTasks';
import { ROUTES } from '../constants/routes';
import { COLORS } from '../constants/theme';
import { DEFAULT_SCREEN_OPTIONS } from './screenOptions';
import { STACK_SCREENS } from './stackScreens';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: COLORS.background,
    border: COLORS.border,
    card: COLORS.background,
    primary: COLORS.accent,
    text: COLORS.text
  }
};

export default function RootNavigator() {
  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={DEFAULT_SCREEN_OPTIONS}>
        <Stack.Screen name={ROUTES.tabs} component={TabNavigator} />
        {STACK_SCREENS.map((screen) => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
      </Stack.Navigator>
      <BackgroundTasks />
    </NavigationContainer>
  );
}
