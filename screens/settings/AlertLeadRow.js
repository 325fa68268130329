import OptionCard from '../../components/OptionCard';
import { sortBy, toggleItem } from '../../utils/array';
import { formatList } from '../../utils/format';
import SettingRow from './SettingRow';

const LEAD_MINUTE_OPTIONS = [5, 10, 15, 30, 45, 60];

/** The last selected lead time cannot be cleared. */
function toggleLead(leadMinutes, leadMin) {
  const toggled = toggleItem(leadMinutes, leadMin);
  return toggled.length > 0 ? sortBy(toggled, (value) => -value) : leadMinutes;
}

export default function AlertLeadRow({ profile: { alertLeadMinutes }, onChange }) {
  const options = sortBy(
    [...new Set([...LEAD_MINUTE_OPTIONS, ...alertLeadMinutes])],
    (value) => value,
  );
  return (
    <SettingRow
      icon="hourglass-outline"
      label="Warn me"
      value={`${formatList(alertLeadMinutes)} min before`}
      body="Choose one or more. An alert also sounds at the limit itself."
      fields={{ alertLeadMinutes }}
      onChange={onChange}
      renderEditor={(draft, updateDraft) =>
        options.map((leadMin) => (
          <OptionCard
            key={leadMin}
            role="checkbox"
            label={`${leadMin} min before`}
            isSelected={draft.alertLeadMinutes.includes(leadMin)}
            onPress={() =>
              updateDraft({ alertLeadMinutes: toggleLead(draft.alertLeadMinutes, leadMin) })
            }
          />
        ))
      }
    />
  );
}
