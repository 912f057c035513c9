/** What each feature adds to the server. */
import type { ImportKind } from '../contract/imports';
import { serveAccount } from './account/routes';
import { serveAuth } from './auth/routes';
import { ordersFile } from './cashback/ordersFile';
import { serveCashback } from './cashback/routes';
import { companiesFile } from './companies/companiesFile';
import type { App, Context } from './context';
import { cardsFile } from './giftcards/cardsFile';
import { findTwins } from './giftcards/findTwins';
import { serveGiftCards } from './giftcards/routes';
import { serveHealth } from './health/routes';
import { doHousekeeping } from './housekeeping';
import type { Kind } from './imports/kind';
import { serveImports } from './imports/routes';
import type { Worker } from './jobs/queue';
import { indexOffersAgain } from './offers/catalog';
import { merchantsFile } from './offers/merchantsFile';
import { offersFile } from './offers/offersFile';
import { serveOffers } from './offers/routes';
import { mailAboutDeletion } from './people/deletionMail';
import { serveRestore } from './restore/routes';
import { serveRewards } from './rewards/routes';
import type { Upgrade } from './upgrade/upgrade';

export const FILES: Record<ImportKind, Kind> = {
  companies: companiesFile,
  merchants: merchantsFile,
  offers: offersFile,
  giftcards: cardsFile,
  orders: ordersFile,
};

export const SERVICES: ((app: App, context: Context) => void)[] = [
  serveHealth,
  serveAuth,
  serveAccount,
  serveOffers,
  serveCashback,
  serveRewards,
  serveGiftCards,
  serveRestore,
  (app, context) => serveImports(app, context, FILES),
];

export const WORKERS: ((context: Context) => Worker)[] = [doHousekeeping, mailAboutDeletion];

export const UPGRADES: Record<string, Upgrade> = {
  'card-twins': findTwins,
  'offer-search-2': tx => indexOffersAgain(tx),
};
