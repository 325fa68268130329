import { RULE_SETS } from '../constants/profile';

/** EU, AETR and van mode share one set of limits. Only GB domestic differs. */
export function isDomestic(profile) {
  return profile.ruleSet === RULE_SETS.GB;
}
