import fs from 'node:fs';
import { i18n } from '.';
import { MESSAGES } from './messages';

const { en } = MESSAGES;
const variables = text => (text.match(/\{\{\w+\}\}/g) ?? []).sort();

test.each(['fr', 'fr-CA'])('%s has every message, with the same variables', locale => {
  for (const [key, english] of Object.entries(en)) {
    expect([key, variables(MESSAGES[locale][key])]).toEqual([key, variables(english)]);
  }
});

test('no two features give one key', () => {
  const source = fs
    .readdirSync(__dirname)
    .map(name => fs.readFileSync(`${__dirname}/${name}`, 'utf8'));
  expect(source.join().match(/^ {2}'\w+\.\w+': \{/gm)).toHaveLength(Object.keys(en).length);
});

test('every message is used', () => {
  const source = fs
    .readdirSync('src', { recursive: true })
    .filter(path => /\.tsx?$/.test(path) && !/i18n|\.test\./.test(path))
    .map(path => fs.readFileSync(`src/${path}`, 'utf8'))
    .join();
  const unused = Object.keys(en)
    .map(key => key.replace(/_(one|other)$/, ''))
    .filter(key => !source.includes(`'${key}'`) && !source.includes(`"${key}"`))
    .filter(key => !source.includes(`\`${key.split('.')[0]}.\${`));
  expect(unused).toEqual([]);
});

test("each French keeps to its own country's words and spacing", () => {
  const all = locale => Object.values(MESSAGES[locale]).join('\n');
  expect(all('fr-CA')).not.toMatch(
    /cashback|e-mail|cartes? cadeau|réduction|achats|code PIN|\s[;!?]| [:%]/i,
  );
  expect(all('fr')).not.toMatch(
    /remises? en argent|courriel|cartes?-cadeau|rabais|magasinage|NIP|[^\u00a0][:;!?]/,
  );
});

test.each([
  ['en', ['0 points', '1 point', '2 points', '1000000 points']],
  ['fr', ['0 point', '1 point', '2 points', '1000000 points']],
  ['fr-CA', ['0 point', '1 point', '2 points', '1000000 points']],
])("%s plurals are right without the engine's own rules", (lng, expected) => {
  expect(Intl.PluralRules.polyfilled).toBe(true);
  const t = i18n.getFixedT(lng);
  expect([0, 1, 2, 1_000_000].map(count => t('common.points', { count, number: count }))).toEqual(
    expected,
  );
});
