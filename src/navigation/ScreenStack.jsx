import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTheme } from 'react-native-paper';
import FreshAlertBar from '../components/alerts/FreshAlertBar';
import { useAlertTaps } from '../hooks/alerts/useAlertTaps';
import { SCREENS } from './screens';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  title: 'Driftwatt',
  // Each screen draws its own hero.
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back, which would take a chart's drag.
  fullScreenGestureEnabled: false,
};

export default function ScreenStack({ firstScreen }) {
  const theme = useTheme();
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const openAlert = useAlertTaps(navigation, isReady);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme.navigation}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        initialRouteName={firstScreen}
        screenOptions={SCREEN_OPTIONS}
      >
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      <FreshAlertBar onOpen={openAlert} />
    </NavigationContainer>
  );
}
