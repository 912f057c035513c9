import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { GiftCardOrder } from '../../../contract/payments';
import type { ScreenProps } from '../../utils/routes';

/** Leaves checkout for My gift cards, which greets the card, once there is one. Back then leads to Rewards. */
export function useArrival(card: GiftCardOrder | undefined): void {
  const navigation = useNavigation<ScreenProps<'Checkout'>['navigation']>();
  const issuedId = useIsFocused() ? card?.id : undefined;
  useEffect(() => {
    if (issuedId === undefined) return;
    navigation.popTo('Tabs', { screen: 'Rewards' });
    navigation.navigate('MyCards', { issuedId });
  }, [navigation, issuedId]);
}
