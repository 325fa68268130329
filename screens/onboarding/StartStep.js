import ActionCard from '../../components/ActionCard';
import { useActions } from '../../context/AppContext';
import StepHeading from './StepHeading';

export default function StartStep({ profile }) {
  const { completeSetup } = useActions();
  return (
    <>
      <StepHeading
        title="Worked already?"
        detail="Your limits depend on the last two weeks. Add those hours now, or later from the Log."
      />
      <ActionCard
        icon="calendar-outline"
        label="Enter week so far"
        detail="Type in each day’s totals"
        onPress={() => completeSetup(profile, 'WeekSoFar')}
      />
      <ActionCard
        icon="play-outline"
        label="Start now"
        detail="Assumes you are fully rested"
        onPress={() => completeSetup(profile)}
      />
    </>
  );
}
