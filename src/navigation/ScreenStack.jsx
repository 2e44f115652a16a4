import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from 'react-native-paper';
import { SCREENS } from './screens';

const Stack = createNativeStackNavigator();

// Each screen draws its own hero.
const SCREEN_OPTIONS = { headerShown: false, title: 'Driftwatt' };

export default function ScreenStack({ firstScreen }) {
  const theme = useTheme();
  return (
    <NavigationContainer theme={theme.navigation}>
      <Stack.Navigator
        initialRouteName={firstScreen}
        screenOptions={SCREEN_OPTIONS}
      >
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
