/** The SVG path of the logo's two building wings, in a view box of 100 × 100. */
export const LOGO_WINGS_PATH =
  'M22 26a4 4 0 0 1 4-4h10a4 4 0 0 1 4 4v12a22 22 0 0 0 22 22h12a4 4 0 0 1 4 4v10a4 4 0 0 1-4 4H26a4 4 0 0 1-4-4z';
