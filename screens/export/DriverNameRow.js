import RowGroup from '../../components/RowGroup';
import TextField from '../../components/TextField';
import { MAX_DRIVER_NAME_LENGTH } from '../../constants/profile';
import { useActions, useProfile } from '../../context/AppContext';
import SettingRow from '../settings/SettingRow';

export default function DriverNameRow() {
  const { driverName } = useProfile();
  const { updateProfile } = useActions();
  return (
    <RowGroup>
      <SettingRow
        icon="person-outline"
        label="Name on reports"
        value={driverName || 'Optional'}
        fields={{ driverName }}
        onChange={(draft) => updateProfile({ driverName: draft.driverName.trim() })}
        renderEditor={(draft, updateDraft) => (
          <TextField
            autoFocus
            autoCapitalize="words"
            label="Your name"
            placeholder="Your name"
            maxLength={MAX_DRIVER_NAME_LENGTH}
            value={draft.driverName}
            onChangeText={(text) => updateDraft({ driverName: text })}
          />
        )}
      />
    </RowGroup>
  );
}
