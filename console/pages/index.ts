import type { ComponentType } from 'react';
import { CONSOLE_ACCESS, type ConsoleRole } from '../../contract/access';
import type { MessageKey } from '../i18n';
import { AuditPage } from './AuditPage';
import { CashbackPage } from './cashback/CashbackPage';
import { CompaniesPage } from './companies/CompaniesPage';
import { CompanyPage } from './companies/CompanyPage';
import { BookingsPage } from './dining/BookingsPage';
import { RestaurantsPage } from './dining/RestaurantsPage';
import { BrandsPage } from './giftcards/BrandsPage';
import { OrdersPage } from './giftcards/OrdersPage';
import { PaymentsPage } from './giftcards/PaymentsPage';
import { StockPage } from './giftcards/StockPage';
import { ImportsPage } from './imports/ImportsPage';
import { JobsPage } from './JobsPage';
import { ModerationPage } from './ModerationPage';
import { FeedsPage } from './offers/FeedsPage';
import { MerchantsPage } from './offers/MerchantsPage';
import { OffersPage, QueuePage, StalePage } from './offers/OffersPage';
import { LookUpPage } from './people/LookUpPage';
import { PeoplePage } from './people/PeoplePage';
import { StaffPage } from './people/StaffPage';
import { AnnouncementsPage } from './work/AnnouncementsPage';
import { AwardsPage } from './work/AwardsPage';

interface Entry {
  path: string;
  /** In the menu. */
  name?: MessageKey;
  roles: ConsoleRole[];
  Page: ComponentType;
}

const { curator, operator, console: everyone } = CONSOLE_ACCESS;

/** In the menu's order. A role's first page is its home. */
export const PAGES: Entry[] = [
  { path: '/people', name: 'page.people', roles: ['admin'], Page: PeoplePage },
  { path: '/announcements', name: 'page.announcements', roles: ['admin'], Page: AnnouncementsPage },
  { path: '/awards', name: 'page.awards', roles: ['admin'], Page: AwardsPage },
  { path: '/moderation', name: 'page.moderation', roles: ['admin'], Page: ModerationPage },
  { path: '/companies/:id/awards', roles: operator, Page: AwardsPage },
  { path: '/companies', name: 'page.companies', roles: operator, Page: CompaniesPage },
  { path: '/companies/:id', roles: operator, Page: CompanyPage },
  { path: '/person', name: 'page.person', roles: operator, Page: LookUpPage },
  { path: '/verify', name: 'page.verify', roles: curator, Page: QueuePage },
  { path: '/stale', name: 'page.stale', roles: curator, Page: StalePage },
  { path: '/offers', name: 'page.offers', roles: curator, Page: OffersPage },
  { path: '/merchants', name: 'page.merchants', roles: curator, Page: MerchantsPage },
  { path: '/cashback', name: 'page.cashback', roles: curator, Page: CashbackPage },
  { path: '/feeds', name: 'page.feeds', roles: curator, Page: FeedsPage },
  { path: '/restaurants', name: 'page.restaurants', roles: curator, Page: RestaurantsPage },
  { path: '/bookings', name: 'page.bookings', roles: curator, Page: BookingsPage },
  { path: '/stock', name: 'page.stock', roles: operator, Page: StockPage },
  { path: '/brands', name: 'page.brands', roles: operator, Page: BrandsPage },
  { path: '/orders', name: 'page.orders', roles: operator, Page: OrdersPage },
  { path: '/payments', name: 'page.payments', roles: operator, Page: PaymentsPage },
  { path: '/imports', name: 'page.imports', roles: everyone, Page: ImportsPage },
  { path: '/staff', name: 'page.staff', roles: operator, Page: StaffPage },
  { path: '/jobs', name: 'page.jobs', roles: operator, Page: JobsPage },
  { path: '/audit', name: 'page.audit', roles: operator, Page: AuditPage },
];
