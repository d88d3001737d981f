import type { components } from '../api/schema';

export type Paper = components['schemas']['Paper'];

/** ISO 3166 regions whose default paper is US Letter, from the Unicode CLDR. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export const PAPER_SIZES_MM: Record<Paper, { width: number; height: number }> = {
  a4: { width: 210, height: 297 },
  letter: { width: 215.9, height: 279.4 },
};

export function getDefaultPaper(regionCode: string | null): Paper {
  return regionCode !== null && LETTER_REGIONS.includes(regionCode) ? 'letter' : 'a4';
}
