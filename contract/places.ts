import { z } from 'zod';

const degrees = (limit: number) =>
  z.number().or(z.string().regex(/\d/).transform(Number)).pipe(z.number().min(-limit).max(limit));

export const position = z.object({ lat: degrees(90), lng: degrees(180) });

export const distanceM = z.int().describe('In a straight line, in metres');
