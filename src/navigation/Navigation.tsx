import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, useEffect, type ComponentType, type ReactNode } from 'react';
import { Boundary } from '../components/Boundary';
import { Screen, type Place } from '../components/Screen';
import { PALETTES } from '../components/theme';
import { SchemeContext } from '../components/useTheme';
import { useAppSelector } from '../redux/hooks';
import { rememberIncomingLinks } from '../services/links';
import { MAPS, SIGNED_OUT } from './screens';
import { TabBar } from './TabBar';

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

export function Navigation() {
  const theme = THEMES[use(SchemeContext)];
  const isRestored = useAppSelector(state => state.session.isRestored);
  const userId = useAppSelector(state => state.session.user?.id);
  const status = useStatus();
  const { stack, linking } = MAPS[status];
  useEffect(rememberIncomingLinks, []);
  if (!isRestored) return null;

  // The container reads the incoming link as it mounts, which is how a link survives sign-in.
  return (
    <NavigationContainer
      key={userId && `${userId} ${status}`}
      theme={theme}
      documentTitle={NO_TITLE}
      linking={userId ? linking : undefined}
    >
      <Stack.Navigator screenOptions={NO_HEADER}>
        {each(userId ? { Tabs: { component: Tabs }, ...stack } : SIGNED_OUT).map(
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
    </NavigationContainer>
  );
}
