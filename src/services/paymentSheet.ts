import RazorpayCheckout from 'react-native-razorpay';
import { optionsFor, proofOf, type OpenSheet } from './sheetOptions';

export const openSheet: OpenSheet = request =>
  RazorpayCheckout.open(optionsFor(request)).then(proofOf, () => undefined);
