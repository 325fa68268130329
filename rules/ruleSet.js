import { RULE_SET_LABELS, RULE_SETS } from '../constants/profile';

/** EU, AETR and van mode share one set of limits. Only GB domestic differs. */
export function isDomestic(profile) {
  return profile.ruleSet === RULE_SETS.GB;
}

/** Returns "EU rules", "AETR, van mode" or "GB domestic". */
export function formatRuleSet(profile) {
  const label = RULE_SET_LABELS[profile.ruleSet];
  return profile.vanMode && !isDomestic(profile) ? `${label}, van mode` : label;
}
