/** What each feature adds to the server. */
import type { ImportKind } from '../contract/imports.rules';
import { serveLookUp } from './account/lookUpRoutes';
import { serveAccount } from './account/routes';
import { serveAds, serveChat } from './ads/routes';
import { serveAuth } from './auth/routes';
import { serveCashbackAdmin } from './cashback/adminRoutes';
import { ordersFile } from './cashback/ordersFile';
import { serveCashback } from './cashback/routes';
import { companiesFile } from './companies/companiesFile';
import { serveCompanies } from './companies/routes';
import { indexCompanies } from './companies/saveCompanies';
import type { App, Context } from './context';
import { serveDiningAdmin } from './dining/adminRoutes';
import { runBookingClock } from './dining/answers';
import { tellOfDiscounts } from './dining/discountNews';
import { mailRestaurants } from './dining/restaurantMail';
import { restaurantsFile } from './dining/restaurantsFile';
import { serveDining } from './dining/routes';
import { serveFeed } from './feed/routes';
import { indexBrands } from './giftcards/brands';
import { brandsFile } from './giftcards/brandsFile';
import { cardsFile } from './giftcards/cardsFile';
import { findTwins } from './giftcards/findTwins';
import { serveGiftCards } from './giftcards/routes';
import { serveStock } from './giftcards/stockRoutes';
import { serveHealth } from './health/routes';
import { doHousekeeping } from './housekeeping';
import type { Kind } from './imports/kind';
import { serveImports } from './imports/routes';
import { serveInsights } from './insights/routes';
import type { Worker } from './jobs/queue';
import { serveLogos } from './logos/routes';
import { serveModeration } from './moderation/routes';
import { mailAlerts } from './notifications/alertMail';
import { sendPushes } from './notifications/push';
import { serveNotifications } from './notifications/routes';
import { indexMerchants, indexOffersAgain } from './offers/catalog';
import { serveCuration } from './offers/curationRoutes';
import { tellOfDeals } from './offers/dealNews';
import { merchantsFile } from './offers/merchantsFile';
import { offersFile } from './offers/offersFile';
import { serveOffers } from './offers/routes';
import { serveOperations } from './operations/routes';
import { servePayments } from './payments/adminRoutes';
import { sendRefunds } from './payments/refunds';
import { serveOrders } from './payments/routes';
import { doPaymentSweep } from './payments/sweep';
import { mailAboutDeletion } from './people/deletionMail';
import { mailAboutNewEmail } from './people/newEmailMail';
import { peopleFile } from './people/peopleFile';
import { servePeople } from './people/routes';
import { nameEveryone } from './people/users';
import { servePhotos } from './photos/routes';
import { fetchFeeds } from './prices/feeds';
import { pricesFile } from './prices/pricesFile';
import { servePrices } from './prices/routes';
import { doRecount } from './recount';
import { serveRestore } from './restore/routes';
import { serveRewards } from './rewards/routes';
import { serveStaff } from './staff/routes';
import { staffFile } from './staff/staffFile';
import type { Upgrade } from './upgrade/upgrade';
import { serveWorkAdmin } from './work/adminRoutes';
import { spreadAnnouncements } from './work/announce';
import { serveWork } from './work/routes';

export const FILES: Record<ImportKind, Kind> = {
  companies: companiesFile,
  people: peopleFile,
  staff: staffFile,
  merchants: merchantsFile,
  offers: offersFile,
  restaurants: restaurantsFile,
  prices: pricesFile,
  giftcards: cardsFile,
  'giftcard-brands': brandsFile,
  orders: ordersFile,
};

export const SERVICES: ((app: App, context: Context) => void)[] = [
  serveHealth,
  serveAuth,
  serveAccount,
  serveOffers,
  serveCashback,
  serveCashbackAdmin,
  serveRewards,
  serveGiftCards,
  serveOrders,
  servePayments,
  serveRestore,
  servePeople,
  serveStaff,
  serveCompanies,
  serveCuration,
  serveLookUp,
  serveStock,
  serveOperations,
  serveLogos,
  serveNotifications,
  servePhotos,
  serveFeed,
  serveModeration,
  serveWork,
  serveWorkAdmin,
  serveInsights,
  serveAds,
  serveChat,
  serveDining,
  serveDiningAdmin,
  servePrices,
  (app, context) => serveImports(app, context, FILES),
];

export const WORKERS: ((context: Context) => Worker)[] = [
  doHousekeeping,
  doRecount,
  mailAboutDeletion,
  mailAboutNewEmail,
  sendPushes,
  mailAlerts,
  tellOfDeals,
  sendRefunds,
  doPaymentSweep,
  spreadAnnouncements,
  mailRestaurants,
  runBookingClock,
  tellOfDiscounts,
  fetchFeeds,
];

export const UPGRADES: Record<string, Upgrade> = {
  'card-twins': findTwins,
  'offer-search-2': tx => indexOffersAgain(tx),
  names: nameEveryone,
  'company-search': indexCompanies,
  'merchant-search': indexMerchants,
  'brand-search': indexBrands,
};
