import { createServer } from 'node:http';
import Papa from 'papaparse';

/** A merchant's web server on loopback. `answer` is a body, or a function that is given the response. */
export async function startShop(answer) {
  const shop = { answer, fetches: 0 };
  const server = createServer((request, response) => {
    shop.fetches++;
    if (typeof shop.answer === 'function') shop.answer(response, request);
    else response.end(shop.answer);
  });
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  return Object.assign(shop, {
    url: `http://127.0.0.1:${server.address().port}/feed`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  });
}

export const delimited = (items, delimiter = '\t') => Papa.unparse(items, { delimiter });

const xmlItem = item =>
  `<item>${Object.entries(item)
    .map(([name, value]) => `<g:${name}>${value}</g:${name}>`)
    .join('')}</item>`;

export const rss = items =>
  `<?xml version="1.0"?>\n<rss xmlns:g="http://base.google.com/ns/1.0"><channel><title>Shop</title>\n${items.map(xmlItem).join('\n')}</channel></rss>`;
