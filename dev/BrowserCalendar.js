import { fonts } from '../styles/typography';

/** Stands in for the platform's calendar. */
export default function BrowserCalendar({ date, minDate, maxDate, onSelect }) {
  return (
    <input
      type="date"
      required
      aria-label="Calendar"
      defaultValue={date}
      min={minDate}
      max={maxDate}
      onChange={({ target }) => target.validity.valid && onSelect(target.value)}
      style={{ padding: 12, colorScheme: 'dark', font: `18px ${fonts.medium}` }}
    />
  );
}
