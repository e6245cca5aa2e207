/** The three rounded bars of the mark, as SVG paths on a 48 × 48 canvas. */
export const BRAND_MARK_BARS = [
  { path: 'M6 2h6a6 6 0 0 1 0 12H6A6 6 0 0 1 6 2z', opacity: 1 },
  { path: 'M6 18h21a6 6 0 0 1 0 12H6a6 6 0 0 1 0-12z', opacity: 0.75 },
  { path: 'M6 34h36a6 6 0 0 1 0 12H6a6 6 0 0 1 0-12z', opacity: 0.5 },
];
