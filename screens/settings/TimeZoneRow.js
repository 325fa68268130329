import { formatZoneName } from '../../utils/format';
import DialogRow from './DialogRow';
import TimeZonePicker from './TimeZonePicker';

export default function TimeZoneRow({ profile, onChange }) {
  return (
    <DialogRow
      icon="globe-outline"
      label="Home time zone"
      value={formatZoneName(profile.timeZone)}
      renderDialog={(closeDialog) => (
        <TimeZonePicker
          value={profile.timeZone}
          onSelect={(timeZone) => onChange({ timeZone })}
          onClose={closeDialog}
        />
      )}
    />
  );
}
