import { useState } from 'react';
import { View } from 'react-native';

import Button from '../../components/Button';
import EditInstantDialog from '../../components/EditInstantDialog';
import { useActions, useNow, useProfile } from '../../context/AppContext';
import { formatEntry } from '../../rules/edits/validateEntry';
import { layout } from '../../styles/layout';
import { getMinuteStart } from '../../utils/timeZone';

export default function EntryActions({ entry, hasUnsavedChanges, onSaved }) {
  const profile = useProfile();
  const now = useNow();
  const { splitEntry, deleteEntry } = useActions();
  const [isSplitting, setIsSplitting] = useState(false);
  const unsavedNote = hasUnsavedChanges ? ' Your unsaved changes are not kept.' : '';

  async function removeEntry() {
    if ((await deleteEntry(entry)).isSaved) onSaved();
  }

  return (
    <View style={layout.columns}>
      <Button
        variant="outline"
        icon="cut-outline"
        label="Split"
        onPress={() => setIsSplitting(true)}
        style={layout.fill}
      />
      <Button
        variant="destructive"
        icon="trash-outline"
        label="Delete"
        onPress={removeEntry}
        style={layout.fill}
      />
      {isSplitting && (
        <EditInstantDialog
          icon="cut-outline"
          title="Split entry"
          body={`${formatEntry({ profile, now }, entry)} becomes two entries that you can change separately.${unsavedNote}`}
          fieldLabel="Split"
          initialInstant={getMinuteStart((entry.start + (entry.end ?? now)) / 2)}
          confirmLabel="Split here"
          onSubmit={(instant) => splitEntry(entry, instant)}
          onSaved={onSaved}
          onClose={() => setIsSplitting(false)}
        />
      )}
    </View>
  );
}
