import { RULE_SET_LABELS } from '../../constants/profile';
import RuleSetOptions from './RuleSetOptions';
import SettingRow from './SettingRow';

export default function RuleSetRow({ profile: { ruleSet }, onChange }) {
  return (
    <SettingRow
      icon="book-outline"
      label="Rule set"
      value={RULE_SET_LABELS[ruleSet]}
      body="Weeks that mix rule sets are not calculated. Your earlier hours still count in the totals."
      fields={{ ruleSet }}
      onChange={onChange}
      renderEditor={(draft, updateDraft) => (
        <RuleSetOptions
          value={draft.ruleSet}
          onChange={(value) => updateDraft({ ruleSet: value })}
        />
      )}
    />
  );
}
