import HintText from '../../components/HintText';
import RowGroup from '../../components/RowGroup';
import SectionTitle from '../../components/SectionTitle';
import { isDomestic } from '../../rules/ruleSet';
import NightWorkRow from '../settings/NightWorkRow';
import ReferencePeriodRow from '../settings/ReferencePeriodRow';
import TimeZoneRow from '../settings/TimeZoneRow';
import WeekStartRow from '../settings/WeekStartRow';
import StepHeading from './StepHeading';

export default function WeekStep(props) {
  return (
    <>
      <StepHeading
        title="Your working week"
        detail="These suit most drivers. Tap one to change it."
      />
      <RowGroup>
        <TimeZoneRow {...props} />
        <WeekStartRow {...props} />
      </RowGroup>
      <SectionTitle title="Working time" />
      <RowGroup>
        <ReferencePeriodRow {...props} />
        {!isDomestic(props.profile) && <NightWorkRow {...props} />}
      </RowGroup>
      <HintText>If you are not sure, ask your employer or leave these as they are.</HintText>
    </>
  );
}
