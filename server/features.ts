/** What each feature adds to the server. */
import type { ImportKind } from '../contract/imports';
import { serveAccount } from './account/routes';
import { serveAuth } from './auth/routes';
import { ordersFile } from './cashback/ordersFile';
import { serveCashback } from './cashback/routes';
import { companiesFile } from './companies/companiesFile';
import type { App, Context } from './context';
import { cardsFile } from './giftcards/cardsFile';
import { serveGiftCards } from './giftcards/routes';
import { serveHealth } from './health/routes';
import type { Kind } from './imports/kind';
import { serveImports } from './imports/routes';
import type { Worker } from './jobs/queue';
import { merchantsFile } from './offers/merchantsFile';
import { offersFile } from './offers/offersFile';
import { serveOffers } from './offers/routes';
import { mailAboutDeletion } from './people/deletionMail';
import { serveRewards } from './rewards/routes';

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
  (app, context) => serveImports(app, context, FILES),
];

export const WORKERS: ((context: Context) => Worker)[] = [mailAboutDeletion];
