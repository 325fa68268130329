import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import Dialog from '../../components/Dialog';

/** Asks before any back action discards unsaved changes. */
export default function DiscardGuard({ hasUnsavedChanges }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <Dialog
      icon="create-outline"
      title="Discard your changes?"
      body="This entry has changes that are not saved."
      confirmLabel="Discard"
      onConfirm={discardChanges}
      closeLabel="Keep editing"
      onClose={() => setBlockedAction(null)}
    />
  );
}
