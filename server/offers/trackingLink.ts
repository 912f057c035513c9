interface Tracking {
  rateBasisPoints: number | null;
  trackingUrlTemplate: string | null;
}

/** Only a link that can lead on to the offer's own page lets an offer earn cashback. */
export function tracksOffers({ rateBasisPoints, trackingUrlTemplate }: Tracking): boolean {
  return rateBasisPoints !== null && trackingUrlTemplate?.includes('{url}') === true;
}

const nameOf = (parameter: string) => parameter.split('=', 1)[0];

/** The link's own parameters keep their spelling, but for those that are given anew. */
function withParameters(link: string, added: string): string {
  const [, page = '', query = '', fragment = ''] =
    /^([^?#]*)(?:\?([^#]*))?(#.*)?$/s.exec(link) ?? [];
  const ours = added.split('&');
  const kept = query
    .split('&')
    .filter(theirs => theirs && !ours.some(each => nameOf(each) === nameOf(theirs)));
  return `${page}?${[...kept, ...ours].join('&')}${fragment}`;
}

/** A template that starts with `{url}?` adds its parameters to the link. Elsewhere `{url}` is a parameter's value. */
export function fillTemplate(template: string, clickRef: string, destination: string): string {
  const fill = (text: string) =>
    text.replace(/\{(clickRef|url)\}/g, (_, name) =>
      name === 'url' ? encodeURIComponent(destination) : clickRef,
    );
  const [, added] = /^\{url\}[?&](.+)$/.exec(template) ?? [];
  return added ? withParameters(destination, fill(added)) : fill(template);
}

export const sampleLink = (template: string) =>
  fillTemplate(template, 'ref', 'https://shop.example/');

export const otherPlaceholders = (template: string | null | undefined): string[] =>
  sampleLink(template ?? '').match(/\{[\w-]*\}/g) ?? [];
