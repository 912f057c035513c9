import { expect, test } from 'vitest';
import { isOpenAt, readHours } from './hours.rules';

const NAMES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
// 4 January 2027 is a Monday.
const at = moment => {
  const [day, time] = moment.split(' ');
  return Date.parse(`2027-01-${String(4 + NAMES.indexOf(day)).padStart(2, '0')}T${time}+05:30`);
};

test.each([
  [
    'Sa 18:00-02:00; Su off',
    ['Sa 18:00', 'Su 00:30'],
    ['Sa 00:30', 'Sa 17:59', 'Su 02:00', 'Su 19:00'],
  ],
  ['Su 22:00-26:00', ['Mo 01:59'], ['Mo 02:00', 'Su 01:00']],
  ['Mo-Fr 12:00-15:00,19:00-23:00', ['Mo 12:00', 'Fr 22:59'], ['Mo 15:00', 'Sa 13:00']],
  ['Fr-Mo,We 10:00-24:00', ['Su 23:59', 'Mo 10:00', 'We 11:00'], ['Tu 11:00', 'Tu 00:00']],
  ['10:00-20:00; Tu 12:00-14:00; PH off', ['Mo 10:00', 'Tu 13:00'], ['Tu 10:00']],
  ['Mo-Su 12:00-15:00, Fr 19:00-23:00, Su off', ['Fr 12:00', 'Fr 19:00'], ['Th 19:00', 'Su 12:00']],
  ['MON – Thurs: 9:00 – 17:00 ;', ['Th 09:00'], ['Fr 09:00']],
  ['Sa 18:00-2:00', ['Su 01:00'], ['Su 03:00']],
  ['Mo 06:00-06:00', ['Tu 05:59'], ['Tu 06:00']],
  ['24/7', ['Su 03:00'], []],
  [null, ['Su 03:00'], []],
  ['closed', [], ['Mo 12:00']],
])('%s', (hours, open, closed) => {
  const week = readHours(hours);
  expect([...open, ...closed].filter(moment => isOpenAt(week, at(moment)))).toEqual(open);
});

test.each([
  'Mo-Fr',
  'Mo 11am-3pm',
  'Mo 11:00-3:00',
  'Mo 7:00-11:00',
  'Mo 25:00-26:00',
  'Mo 10:60-12:00',
  'Jan-Mar 10:00-12:00',
  'M 10:00-12:00',
  'Mo 18:00+',
])('the rule %s is named as unreadable', rule => expect(readHours(`Su off; ${rule}`)).toBe(rule));
