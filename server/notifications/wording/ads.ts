import { wording } from './define';

type Say = (actor: string, ad: string) => string;

/** None holds a message or an amount, since chat is not kept on the device and the inbox is. */
const aboutAd = (en: Say, fr: Say) =>
  wording<{ title: string }>({
    type: 'ad_interest',
    en: ({ title }, _format, actor) => en(actor, title ? `“${title}”` : 'an ad'),
    fr: ({ title }, _format, actor) => fr(actor, title ? `«\u00a0${title}\u00a0»` : 'une annonce'),
  });

export const ads = {
  adInterest: aboutAd(
    (actor, ad) => `${actor} is interested in ${ad}.`,
    (actor, ad) => `${actor} s’intéresse à ${ad}.`,
  ),
  adOffer: aboutAd(
    (actor, ad) => `${actor} made an offer for ${ad}.`,
    (actor, ad) => `${actor} a fait une offre pour ${ad}.`,
  ),
  adMessage: aboutAd(
    (actor, ad) => `${actor} wrote to you about ${ad}.`,
    (actor, ad) => `${actor} vous a écrit concernant ${ad}.`,
  ),
  offerAccepted: aboutAd(
    (actor, ad) => `${actor} accepted your offer for ${ad}.`,
    (actor, ad) => `${actor} a accepté votre offre pour ${ad}.`,
  ),
  offerDeclined: aboutAd(
    (actor, ad) => `${actor} declined your offer for ${ad}.`,
    (actor, ad) => `${actor} a refusé votre offre pour ${ad}.`,
  ),
  adSold: aboutAd(
    (actor, ad) => `${actor} marked ${ad} as sold.`,
    (actor, ad) => `${actor} a conclu la vente de ${ad}.`,
  ),
  adBackOnSale: aboutAd(
    (actor, ad) => `${actor} put ${ad} back on sale. Your offer no longer stands.`,
    (actor, ad) => `${actor} a remis ${ad} en vente. Votre offre ne tient plus.`,
  ),
  adDeleted: aboutAd(
    (actor, ad) => `${actor} no longer lists ${ad}.`,
    (actor, ad) => `${actor} ne propose plus ${ad}.`,
  ),
};
