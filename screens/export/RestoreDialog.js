import { ActivityIndicator } from 'react-native';

import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import InstantForm from '../../components/InstantForm';
import ProgressBar from '../../components/ProgressBar';
import { MODE_LABELS } from '../../constants/modes';
import { useActions, useAppState } from '../../context/AppContext';
import { colors } from '../../styles/colors';
import { formatCount, formatDateTime, formatDateWithYear } from '../../utils/format';
import { getLocalDate } from '../../utils/timeZone';

function formatBackupContent({ profile, entries, summaries, leave, exportedAt }) {
  const instants = entries.length > 0 ? [entries[0].start, entries.at(-1).end ?? exportedAt] : [];
  const dates = [
    ...instants.map((instant) => getLocalDate(instant, profile.timeZone)),
    ...[...summaries, ...leave].map(({ date }) => date),
  ].sort();
  const period =
    dates.length > 0
      ? ` from ${formatDateWithYear(dates[0])} to ${formatDateWithYear(dates.at(-1))}`
      : '';
  const totals =
    summaries.length > 0 ? ` and ${formatCount(summaries.length, 'day')} of totals` : '';
  return `It holds ${formatEntryCount(entries.length)}${totals}${period}.`;
}

function formatEntryCount(count) {
  return formatCount(count, 'entry', 'entries');
}

/** Every step uses the same Dialog: iOS cannot present one modal while it dismisses another. */
export default function RestoreDialog() {
  const restoreState = useAppState((state) => state.restoreState);
  const hasData = useAppState((state) => state.records !== null);
  const { confirmRestore, restoreBackup, closeRestore } = useActions();
  if (!restoreState) return null;

  const { step, backup, replacedEntryCount, openEntry, progress, entryCount, error } = restoreState;
  const closeProps = { onConfirm: closeRestore, onClose: closeRestore };

  switch (step) {
    case 'reading':
      return (
        <Dialog icon="document-outline" title="Checking the backup">
          <ActivityIndicator aria-label="Checking the backup" size="large" color={colors.accent} />
        </Dialog>
      );
    case 'confirming': {
      const effect = hasData
        ? `It replaces the ${formatEntryCount(replacedEntryCount)}, day totals, leave and settings on this phone. You cannot undo this.`
        : 'This phone has nothing to replace.';
      return (
        <Dialog
          icon="refresh"
          title="Restore this backup?"
          body={`${formatBackupContent(backup)} ${effect}`}
          confirmLabel="Restore"
          onConfirm={confirmRestore}
          onClose={closeRestore}
        />
      );
    }
    case 'askingEnd': {
      const { timeZone } = backup.profile;
      const body = `${MODE_LABELS[openEntry.mode]} had been running since ${formatDateTime(openEntry.start, timeZone)} when the backup was made. The time after it becomes rest.`;
      return (
        <Dialog icon="time-outline" title="When did you finish?" body={body} onClose={closeRestore}>
          <InstantForm
            fieldLabel="Finish"
            initialInstant={backup.exportedAt}
            timeZone={timeZone}
            confirmLabel="Save and restore"
            onSubmit={restoreBackup}
          />
          <Button
            variant="outline"
            label="It is still running"
            onPress={() => restoreBackup(null)}
          />
        </Dialog>
      );
    }
    case 'writing':
      return (
        <Dialog
          icon="refresh"
          title="Restoring"
          body={`${Math.round(progress * 100)}% done. Keep the app open.`}
        >
          <ProgressBar fraction={progress} color={colors.accent} />
        </Dialog>
      );
    case 'restored':
      return (
        <Dialog
          icon="checkmark"
          iconColor={colors.success}
          title="Backup restored"
          body={`${formatEntryCount(entryCount)} and your settings are on this phone.`}
          confirmLabel="Done"
          {...closeProps}
        />
      );
    default:
      return (
        <Dialog
          icon="alert"
          iconColor={colors.danger}
          title={error.title}
          body={error.cause}
          confirmLabel="Close"
          {...closeProps}
        />
      );
  }
}
