import { colors } from './colors';

/** The logo on a 100 × 100 canvas, as SVG path attributes. The app icons are drawn from it too. */
export const LOGO_PATHS = [
  {
    d: 'M50 4.5a45.5 45.5 0 1 0 .01 0Z',
    stroke: colors.featureBorder,
    strokeWidth: 9,
    fill: colors.feature,
  },
  { d: 'M50 4.5A45.5 45.5 0 1 1 4.5 50', stroke: colors.accent, strokeWidth: 9, fill: 'none' },
  { d: 'M42.5 29 30.5 71M57.5 29 69.5 71', stroke: colors.text, strokeWidth: 5.5, fill: 'none' },
  { d: 'M50 33v4M50 46v7M50 62v9', stroke: colors.accent, strokeWidth: 4.5, fill: 'none' },
];
