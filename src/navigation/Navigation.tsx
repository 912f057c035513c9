import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { colors } from '../components/theme';
import { useAppSelector } from '../redux/hooks';
import { BrandScreen } from '../screens/cashback/BrandScreen';
import { CashbackScreen } from '../screens/cashback/CashbackScreen';
import { CatalogScreen } from '../screens/giftCards/CatalogScreen';
import { CheckoutScreen } from '../screens/giftCards/CheckoutScreen';
import { GiftCardScreen } from '../screens/giftCards/GiftCardScreen';
import { MyCardsScreen } from '../screens/giftCards/MyCardsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { DeleteAccountScreen } from '../screens/more/DeleteAccountScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { OfferScreen } from '../screens/offer/OfferScreen';
import { RewardsScreen } from '../screens/rewards/RewardsScreen';
import { CodeScreen } from '../screens/signIn/CodeScreen';
import { EmailScreen } from '../screens/signIn/EmailScreen';
import { rememberIncomingLinks } from '../services/links';
import type { StackParams, TabParams } from '../utils/routes';
import { linking } from './linking';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<StackParams>();
const Tab = createBottomTabNavigator<TabParams>();

// Screens draw their own titles, which can wrap at large text sizes.
const NO_HEADER = { headerShown: false };
const CONTAINER = {
  theme: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } },
  documentTitle: { enabled: false },
};

function Tabs() {
  return (
    <Tab.Navigator screenOptions={NO_HEADER} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Cashback" component={CashbackScreen} />
      <Tab.Screen name="Rewards" component={RewardsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}

function SignedOut() {
  return (
    <NavigationContainer {...CONTAINER}>
      <Stack.Navigator screenOptions={NO_HEADER}>
        <Stack.Screen name="Email" component={EmailScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** It reads the incoming link as it mounts, which is how a link survives sign-in. */
function SignedIn() {
  return (
    <NavigationContainer {...CONTAINER} linking={linking}>
      <Stack.Navigator screenOptions={NO_HEADER}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Offer" component={OfferScreen} />
        <Stack.Screen name="Brand" component={BrandScreen} />
        <Stack.Screen name="GiftCards" component={CatalogScreen} />
        <Stack.Screen name="GiftCard" component={GiftCardScreen} />
        <Stack.Screen name="Checkout" component={CheckoutScreen} />
        <Stack.Screen name="MyCards" component={MyCardsScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function Navigation() {
  const isRestored = useAppSelector(state => state.session.isRestored);
  const isSignedIn = useAppSelector(state => state.session.user !== undefined);
  useEffect(rememberIncomingLinks, []);
  if (!isRestored) return null;
  return isSignedIn ? <SignedIn /> : <SignedOut />;
}
