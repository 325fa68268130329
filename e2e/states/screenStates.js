import { DASHBOARD_STATES } from './dashboardStates';
import { LOG_STATES } from './logStates';
import { SETUP_STATES } from './setupStates';

export const SCREEN_STATES = { ...SETUP_STATES, ...DASHBOARD_STATES, ...LOG_STATES };

export const SCREEN_SIZES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
];

/** Longer than every entry animation. */
export const ANIMATION_TIMEOUT_MS = 700;
