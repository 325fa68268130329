import OptionCard from '../../components/OptionCard';
import { MONDAY, WEEKDAY_NAMES } from '../../constants/time';
import SettingRow from './SettingRow';

export default function WeekStartRow({ profile: { weekStartDay }, onChange }) {
  const dayName = WEEKDAY_NAMES[weekStartDay - 1];
  return (
    <SettingRow
      icon="today-outline"
      label="Week starts"
      value={weekStartDay === MONDAY ? dayName : `${dayName}, not the legal week`}
      body="The legal week starts on Monday. With any other day, your weekly totals will not match an inspector’s."
      fields={{ weekStartDay }}
      onChange={onChange}
      renderEditor={(draft, updateDraft) =>
        WEEKDAY_NAMES.map((name, index) => (
          <OptionCard
            key={name}
            label={name}
            isSelected={draft.weekStartDay === index + 1}
            onPress={() => updateDraft({ weekStartDay: index + 1 })}
          />
        ))
      }
    />
  );
}
