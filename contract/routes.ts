/** Every route. The server registers them from here, and clients take only their types. */
import type { z } from 'zod';
import type { Access } from './access';
import { accountRoutes } from './account';
import { lookUpRoutes } from './account.admin';
import { consoleRoutes } from './admin';
import { adRoutes } from './ads';
import { auditRoutes } from './audit';
import { authRoutes } from './auth';
import { cashbackRoutes } from './cashback';
import { cashbackAdminRoutes } from './cashback.admin';
import { chatRoutes } from './chat';
import { companyRoutes } from './companies';
import { diningRoutes } from './dining';
import { diningAdminRoutes } from './dining.admin';
import { feedRoutes } from './feed';
import { giftCardRoutes } from './giftcards';
import { stockRoutes } from './giftcards.admin';
import { healthRoutes } from './health';
import { importRoutes } from './imports';
import { insightRoutes } from './insights';
import { jobRoutes } from './jobs';
import { logoRoutes } from './logos';
import { moderationRoutes } from './moderation';
import { notificationRoutes } from './notifications';
import { offerRoutes } from './offers';
import { curationRoutes } from './offers.admin';
import { orderRoutes } from './payments';
import { paymentRoutes } from './payments.admin';
import { peopleRoutes } from './people';
import { photoRoutes } from './photos';
import { priceRoutes } from './prices';
import { restoreRoutes } from './restore';
import { rewardRoutes } from './rewards';
import { sourceRoutes } from './sources';
import { staffRoutes } from './staff';
import { workRoutes } from './work';
import { workAdminRoutes } from './work.admin';

export const ROUTES = {
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...offerRoutes,
  ...cashbackRoutes,
  ...rewardRoutes,
  ...giftCardRoutes,
  ...orderRoutes,
  ...paymentRoutes,
  ...importRoutes,
  ...restoreRoutes,
  ...consoleRoutes,
  ...peopleRoutes,
  ...staffRoutes,
  ...companyRoutes,
  ...curationRoutes,
  ...lookUpRoutes,
  ...stockRoutes,
  ...auditRoutes,
  ...jobRoutes,
  ...logoRoutes,
  ...notificationRoutes,
  ...photoRoutes,
  ...feedRoutes,
  ...moderationRoutes,
  ...workRoutes,
  ...workAdminRoutes,
  ...insightRoutes,
  ...adRoutes,
  ...chatRoutes,
  ...diningRoutes,
  ...diningAdminRoutes,
  ...priceRoutes,
  ...cashbackAdminRoutes,
  ...sourceRoutes,
};

type Routes = typeof ROUTES;

export type RouteName = keyof Routes;

export type RouteFor<Who extends Access> = {
  [Name in RouteName]: Routes[Name]['access'] extends Who ? Name : never;
}[RouteName];

type Part<Name extends RouteName, Of extends string> =
  Routes[Name] extends Record<Of, infer Schema> ? z.input<Schema> : never;

/** A part is needed where the route has its schema, and forbidden elsewhere. */
type Needed<Of extends string, Value> = [Value] extends [never]
  ? Partial<Record<Of, undefined>>
  : Record<Of, Value>;

export type QueryOf<Name extends RouteName> = Part<Name, 'query'>;

/** What a client sends to a route. */
export type Input<Name extends RouteName> = { query?: QueryOf<Name> } & Needed<
  'params',
  Part<Name, 'params'>
> &
  Needed<'body', Part<Name, 'body'>> &
  Needed<'file', Routes[Name] extends { upload: object } ? Blob : never>;

export type Reply<Name extends RouteName> = z.output<Routes[Name]['reply']>;
