import EditInstantDialog from '../../components/EditInstantDialog';
import { MODE_LABELS } from '../../constants/modes';
import { MINUTE_MS } from '../../constants/time';
import { useActions, useAppState } from '../../context/AppContext';

const PRESET_MINUTES = [5, 10, 15, 30];

export default function StartedEarlierDialog({ onClose }) {
  const firstEntry = useAppState(({ records, evaluation }) =>
    records.entries.findLast(({ start }) => start === evaluation.currentModeStart),
  );
  const { saveEntry } = useActions();
  const { id, mode, start, end } = firstEntry;

  return (
    <EditInstantDialog
      icon="time-outline"
      title="Started earlier?"
      body={`Move the start of ${MODE_LABELS[mode].toLowerCase()} back by:`}
      presets={PRESET_MINUTES.map((minutes) => ({
        text: `${minutes} min`,
        label: `${minutes} minutes earlier`,
        instant: start - minutes * MINUTE_MS,
      }))}
      fieldLabel="Start"
      initialInstant={start}
      confirmLabel="Use this time"
      onSubmit={(instant) =>
        saveEntry(
          { id, mode, start: instant, end },
          { original: firstEntry, shouldTrimConflicts: true, shouldFillGaps: true },
        )
      }
      onClose={onClose}
    />
  );
}
