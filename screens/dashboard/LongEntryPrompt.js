import { useState } from 'react';

import EditInstantDialog from '../../components/EditInstantDialog';
import Notice from '../../components/Notice';
import { MODE_LABELS } from '../../constants/modes';
import { HOUR_MS } from '../../constants/time';
import { useActions, useNow, useProfile } from '../../context/AppContext';
import { floorToMinutes } from '../../utils/duration';
import { formatDurationWithUnits, formatRelativeTime } from '../../utils/format';
import { getMinuteStart } from '../../utils/timeZone';

// The suggested finish is a typical length after the start. The driver corrects it.
const SUGGESTED_LENGTH_MS = 4 * HOUR_MS;

export default function LongEntryPrompt({ prompt: { entry }, onDismiss }) {
  const { timeZone } = useProfile();
  const now = useNow();
  const { finishEntry } = useActions();
  const [isAnswering, setIsAnswering] = useState(false);
  const duration = formatDurationWithUnits(floorToMinutes((entry.end ?? now) - entry.start));
  const description = `${MODE_LABELS[entry.mode]} ran for ${duration} from ${formatRelativeTime(entry.start, now, timeZone)}.`;

  return (
    <Notice
      icon="help-circle"
      text={`${description} When did you finish?`}
      actionLabel="Answer"
      onAction={() => setIsAnswering(true)}
      onDismiss={onDismiss}
    >
      {isAnswering && (
        <EditInstantDialog
          icon="moon-outline"
          title="When did you finish?"
          body={`${description} The time after you finished becomes rest.`}
          fieldLabel="Finish"
          initialInstant={getMinuteStart(entry.start + SUGGESTED_LENGTH_MS)}
          confirmLabel="Save"
          onSubmit={(instant) => finishEntry(entry, instant)}
          onClose={() => setIsAnswering(false)}
        />
      )}
    </Notice>
  );
}
