import Screen from '../../components/Screen';
import { useEvaluation, useProfile } from '../../context/AppContext';
import { layout } from '../../styles/layout';
import DebtDetails from './DebtDetails';
import ExtensionDetails from './ExtensionDetails';
import LimitDetails from './LimitDetails';
import ReductionDetails from './ReductionDetails';
import RuleSection, { getRule } from './RuleSection';

const CHIP_DETAILS = {
  extensions: ExtensionDetails,
  reductions: ReductionDetails,
  compensation: DebtDetails,
};

/** Explains `route.params.topic`, which is a limit key or the topic of a dashboard chip. */
export default function ExplanationScreen({ route }) {
  const { topic } = route.params;
  const evaluation = useEvaluation();
  const profile = useProfile();
  const rule = getRule(profile, topic);
  const Details = CHIP_DETAILS[topic] ?? LimitDetails;

  return (
    <Screen title={rule.title} contentStyle={layout.stack}>
      <Details topic={topic} evaluation={evaluation} timeZone={profile.timeZone} />
      <RuleSection rule={rule} />
    </Screen>
  );
}
