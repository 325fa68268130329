import ToggleRow from '../../components/ToggleRow';

export default function NightWorkRow({ profile, onChange }) {
  return (
    <ToggleRow
      icon="moon-outline"
      label="Night work agreement"
      detail="Lifts the 10-hour limit on night shifts"
      isOn={profile.hasNightWorkAgreement}
      onChange={(hasNightWorkAgreement) => onChange({ hasNightWorkAgreement })}
    />
  );
}
