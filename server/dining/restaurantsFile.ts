import { isPhone, MAX_MENU_PAGES, MAX_PHONE_LENGTH, MAX_STARS } from '../../contract/dining.rules';
import { readHours } from '../../contract/hours.rules';
import { picture, type LinkSettings } from '../imports/cells/links';
import { rate, score } from '../imports/cells/numbers';
import { code, email, paragraphs, prose, status, text } from '../imports/cells/text';
import { optional, required } from '../imports/columns';
import { defineKind } from '../imports/kind';
import { BadCell } from '../imports/refusal';
import { latitude, longitude } from '../places/reading';
import { quote } from '../records/change';
import { isUploadedMenu } from './menus';
import { cuisinesIn, saveRestaurants } from './saveRestaurants';
import { restaurants } from './tables';

function cuisine(cell: string): string {
  const names = cuisinesIn(prose(text(200))(cell));
  if (names.length === 0) throw new BadCell(`${quote(cell)} names no cuisine`);
  return names.join(', ');
}

function hours(cell: string): string {
  const rules = paragraphs(500)(cell)
    .replace(/;?\s*\n/g, '; ')
    .replace(/\s+/g, ' ');
  const week = readHours(rules);
  if (typeof week !== 'string') return rules;
  throw new BadCell(
    `${quote(week)} is not weekly hours on the 24-hour clock, such as Mo-Fr 09:00-15:00,19:00-23:00; Su off`,
  );
}

function phone(cell: string): string {
  const number = code(MAX_PHONE_LENGTH)(cell).replace(/^'/, '');
  if (!isPhone(number)) throw new BadCell(`${quote(cell)} is not one phone number`);
  return number;
}

/** A link may hold a comma itself, so one parts two links only where the next begins. */
function menuPages(cell: string, settings: LinkSettings): string[] {
  const links = paragraphs(30_000)(cell)
    .replace(/[\s,;|]+$/, '')
    .split(/[\s,;|]+(?=https?:\/\/|\/menus\/)/i);
  if (links.length > MAX_MENU_PAGES)
    throw new BadCell(`there are ${links.length} pictures, and the limit is ${MAX_MENU_PAGES}`);
  return [...new Set(links.map(link => (isUploadedMenu(link) ? link : picture(link, settings))))];
}

export const restaurantColumns = {
  ref: required(code(100)),
  name: required(prose(text(120))),
  cuisine: required(cuisine),
  address: required(prose(cell => text(300)(cell.replace(/,?\s*\n/g, ', ')))),
  lat: required(latitude),
  lng: required(longitude),
  phone: optional(phone),
  bookingEmail: optional(email),
  hours: optional(hours),
  discountPct: optional(rate),
  rating: optional(score(MAX_STARS)),
  menuImageUrls: optional(menuPages),
  status: optional(status),
};

export const restaurantsFile = defineKind([restaurants], restaurantColumns, saveRestaurants);
