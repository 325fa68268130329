import RowGroup from '../../components/RowGroup';
import ToggleRow from '../../components/ToggleRow';
import { isDomestic } from '../../rules/ruleSet';
import RuleSetOptions from '../settings/RuleSetOptions';
import StepHeading from './StepHeading';

export default function RuleSetStep({ profile, onChange }) {
  return (
    <>
      <StepHeading
        title="Which rules apply to you?"
        detail="You can change this later in Settings."
      />
      <RuleSetOptions value={profile.ruleSet} onChange={(ruleSet) => onChange({ ruleSet })} />
      {!isDomestic(profile) && (
        <RowGroup>
          <ToggleRow
            label="Van on international work"
            detail="2.5 to 3.5 t with any trailer, carrying goods for hire or reward"
            isOn={profile.vanMode}
            onChange={(vanMode) => onChange({ vanMode })}
          />
        </RowGroup>
      )}
    </>
  );
}
