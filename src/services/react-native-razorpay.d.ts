declare module 'react-native-razorpay' {
  import type { PaymentProof } from '../../contract/payments';

  const RazorpayCheckout: { open: (options: object) => Promise<PaymentProof> };
  export default RazorpayCheckout;
}
