interface Tracking {
  rateBasisPoints: number | null;
  trackingUrlTemplate: string | null;
}

/** Only a link that can lead on to the offer's own page lets an offer earn cashback. */
export function tracksOffers({ rateBasisPoints, trackingUrlTemplate }: Tracking): boolean {
  return rateBasisPoints !== null && trackingUrlTemplate?.includes('{url}') === true;
}

export function fillTemplate(template: string, clickRef: string, destination: string): string {
  return template.replace(/\{(clickRef|url)\}/g, (_, name) =>
    name === 'url' ? encodeURIComponent(destination) : clickRef,
  );
}

export const sampleLink = (template: string) =>
  fillTemplate(template, 'ref', 'https://shop.example/');
