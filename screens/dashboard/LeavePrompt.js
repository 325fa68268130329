import { useState } from 'react';

import Dialog from '../../components/Dialog';
import Notice from '../../components/Notice';
import OptionCard from '../../components/OptionCard';
import { DEFAULT_LEAVE_CREDIT_MIN } from '../../constants/profile';
import { useActions } from '../../context/AppContext';
import { toggleItem } from '../../utils/array';
import { isWeekday } from '../../utils/calendarDate';
import { formatCount, formatDate, formatDateRange } from '../../utils/format';

export default function LeavePrompt({ prompt: { dates }, onDismiss }) {
  const { setLeaveDays } = useActions();
  // Null while the dialog is closed.
  const [selectedDates, setSelectedDates] = useState(null);

  async function saveLeave() {
    setSelectedDates(null);
    const isAnswered =
      selectedDates.length === 0 ||
      (await setLeaveDays(selectedDates, DEFAULT_LEAVE_CREDIT_MIN)).isSaved;
    if (isAnswered) onDismiss();
  }

  return (
    <Notice
      icon="sunny"
      text={`Was ${formatDateRange(dates[0], dates.at(-1))} holiday or sick leave?`}
      actionLabel="Mark leave"
      onAction={() => setSelectedDates(dates.filter(isWeekday))}
      onDismiss={onDismiss}
    >
      {selectedDates && (
        <Dialog
          icon="sunny-outline"
          title="Which days were leave?"
          body="Unmarked leave makes your 48-hour average look lower than it is."
          confirmLabel={`Mark ${formatCount(selectedDates.length, 'day')} as leave`}
          onConfirm={saveLeave}
          onClose={() => setSelectedDates(null)}
        >
          {dates.map((date) => (
            <OptionCard
              key={date}
              role="checkbox"
              label={formatDate(date)}
              isSelected={selectedDates.includes(date)}
              onPress={() => setSelectedDates(toggleItem(selectedDates, date))}
            />
          ))}
        </Dialog>
      )}
    </Notice>
  );
}
