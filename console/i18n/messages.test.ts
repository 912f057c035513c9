import { expect, test } from 'vitest';
import { MESSAGES } from './messages';

const variablesIn = messages =>
  Object.entries(messages).map(([key, text]) => [key, text.match(/\{\{\w+\}\}/g)?.sort()]);

test.each(['fr', 'fr-CA'])('%s has every message, with the same variables', locale => {
  expect(variablesIn(MESSAGES[locale])).toEqual(variablesIn(MESSAGES.en));
});
