import { useState } from 'react';
import { Keyboard } from 'react-native';

import { MAX_DATE, MIN_DATE } from '../constants/time';
import { useServices } from '../context/AppContext';
import { colors } from '../styles/colors';
import { formatDate } from '../utils/format';
import Chip from './Chip';
import Dialog from './Dialog';

/** A chip that opens the platform's date picker. Dates are `YYYY-MM-DD`. */
export default function DatePickerButton({
  label,
  date,
  minDate = MIN_DATE,
  maxDate = MAX_DATE,
  formatValue = formatDate,
  onChange,
}) {
  const { openDialog, Calendar } = useServices().datePicker;
  // The calendar's selection while its dialog is open.
  const [pendingDate, setPendingDate] = useState(null);

  function openPicker() {
    Keyboard.dismiss();
    if (openDialog) openDialog({ date, minDate, maxDate, onSelect: onChange });
    else setPendingDate(date);
  }

  function confirmDate() {
    onChange(pendingDate);
    setPendingDate(null);
  }

  return (
    <>
      <Chip
        aria-label={`${label}, ${formatValue(date)}`}
        label={formatValue(date)}
        icon="chevron-down"
        onPress={openPicker}
      />
      {pendingDate && (
        <Dialog
          icon="calendar-outline"
          title={label}
          confirmLabel="Use this date"
          onConfirm={confirmDate}
          onClose={() => setPendingDate(null)}
        >
          <Calendar
            date={pendingDate}
            minDate={minDate}
            maxDate={maxDate}
            accentColor={colors.accent}
            onSelect={setPendingDate}
          />
        </Dialog>
      )}
    </>
  );
}
