import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Boundary } from '../components/Boundary';
import { Screen, type Place } from '../components/Screen';
import { PALETTES } from '../components/theme';
import { SchemeContext } from '../components/useTheme';
import { useAppSelector } from '../redux/hooks';
import { rememberIncomingLinks } from '../services/links';
import { noteStep } from '../services/report';
import type { StackParams } from '../utils/routes';
import { MAPS, SIGNED_OUT } from './screens';
import { TabBar } from './TabBar';
import { TappedRoute } from './TappedRoute';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

// Screens draw their own titles, which can wrap at large text sizes.
const NO_HEADER = { headerShown: false };
const NO_TITLE = { enabled: false };
const THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: PALETTES.light.ground } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.ground } },
};

/** A screen that throws leaves the others, the tab bar and the way back working. */
const containedAs =
  (place: Place) =>
  ({ children }: { children: ReactNode }) => (
    <Boundary frame={message => <Screen place={place}>{message}</Screen>}>{children}</Boundary>
  );

/** Each declaration was checked against its own parameters, in its feature's file. */
const each = (screens: object) =>
  Object.entries(screens as Record<string, { component: ComponentType }>);

const useStatus = () => useAppSelector(state => state.session.user?.status ?? 'active');

function Tabs() {
  const { tabs } = MAPS[useStatus()];
  return (
    <Tab.Navigator
      screenOptions={NO_HEADER}
      screenLayout={containedAs('tab')}
      tabBar={props => <TabBar {...props} />}
    >
      {each(tabs).map(([name, { component }]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

function Container({ isSignedIn }: { isSignedIn: boolean }) {
  const theme = THEMES[use(SchemeContext)];
  const { stack, linking } = MAPS[useStatus()];
  const navigation = useNavigationContainerRef<StackParams>();
  const [isReady, setReady] = useState(false);
  const noteScreen = () => noteStep('screen', navigation.getCurrentRoute()?.name ?? '');

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={NO_TITLE}
      linking={isSignedIn ? linking : undefined}
      onReady={() => {
        setReady(true);
        noteScreen();
      }}
      onStateChange={noteScreen}
    >
      <Stack.Navigator screenOptions={NO_HEADER}>
        {each(isSignedIn ? { Tabs: { component: Tabs }, ...stack } : SIGNED_OUT).map(
          ([name, { component }], index) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              layout={containedAs(index === 0 ? 'first' : 'pushed')}
            />
          ),
        )}
      </Stack.Navigator>
      {isSignedIn && isReady && <TappedRoute navigation={navigation} config={linking.config} />}
    </NavigationContainer>
  );
}

export function Navigation() {
  const isRestored = useAppSelector(state => state.session.isRestored);
  const userId = useAppSelector(state => state.session.user?.id);
  const status = useStatus();
  useEffect(rememberIncomingLinks, []);

  // The container reads the incoming link as it mounts, which is how a link survives sign-in.
  return (
    isRestored && (
      <Container key={userId && `${userId} ${status}`} isSignedIn={userId !== undefined} />
    )
  );
}
