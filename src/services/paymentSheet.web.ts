import type { PaymentProof } from '../../contract/payments';
import { optionsFor, proofOf, type OpenSheet } from './sheetOptions';

declare const Razorpay: new (options: object) => {
  open: () => void;
  close: () => void;
  on: (event: 'payment.failed', listener: () => void) => void;
};

const loadScript = (src: string) =>
  new Promise((onload, onerror) => {
    document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror }));
  });

export const openSheet: OpenSheet = async request => {
  if (!('Razorpay' in window)) await loadScript(request.sheet.scriptUrl);
  return new Promise(end => {
    const checkout = new Razorpay({
      ...optionsFor(request),
      handler: (answer: PaymentProof) => end(proofOf(answer)),
      modal: { ondismiss: () => end(undefined) },
    });
    checkout.on('payment.failed', () => {
      checkout.close();
      end(undefined);
    });
    checkout.open();
  });
};
