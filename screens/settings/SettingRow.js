import { useState } from 'react';

import Dialog from '../../components/Dialog';
import ListRow from '../../components/ListRow';

/**
 * A ListRow whose dialog edits a draft of `fields` through `renderEditor(draft, updateDraft)`.
 * Saving passes the draft to `onChange`.
 */
export default function SettingRow({ icon, label, value, body, fields, renderEditor, onChange }) {
  const [draft, setDraft] = useState(null);

  function saveDraft() {
    onChange(draft);
    setDraft(null);
  }

  return (
    <>
      <ListRow icon={icon} label={label} value={value} onPress={() => setDraft(fields)} />
      {draft && (
        <Dialog
          icon={icon}
          title={label}
          body={body}
          confirmLabel="Save"
          onConfirm={saveDraft}
          onClose={() => setDraft(null)}
        >
          {renderEditor(draft, (changes) => setDraft({ ...draft, ...changes }))}
        </Dialog>
      )}
    </>
  );
}
