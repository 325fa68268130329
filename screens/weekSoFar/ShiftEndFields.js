import Divider from '../../components/Divider';
import TimeFieldRow from '../../components/TimeFieldRow';
import ToggleRow from '../../components/ToggleRow';
import { useProfile } from '../../context/AppContext';
import { isDomestic } from '../../rules/ruleSet';

/** Asks what `parseForm` needs to know about the end of `shift`. */
export default function ShiftEndFields({
  shift: { canContinue, isOver },
  getFieldProps,
  onChange,
}) {
  const hasBreakRules = !isDomestic(useProfile());
  if (!canContinue && !isOver) return null;
  return (
    <>
      <Divider />
      {canContinue && (
        <ToggleRow
          label="This shift is over"
          isOn={isOver}
          onChange={(value) => onChange('isShiftOver', value)}
        />
      )}
      {isOver && (
        <TimeFieldRow
          label="Shift ended"
          detail="The time after it is saved as rest"
          {...getFieldProps('shiftEnd')}
        />
      )}
      {!isOver && hasBreakRules && (
        <>
          <TimeFieldRow
            isDuration
            label="Breaks so far"
            detail="Only those of 15 min or more"
            {...getFieldProps('breaks')}
          />
          <TimeFieldRow
            isDuration
            label="Driving since last full break"
            detail="Leave blank if you have had none"
            placeholder=""
            {...getFieldProps('driveSinceBreak')}
          />
        </>
      )}
    </>
  );
}
