import Card from '../../components/Card';
import RuleText from '../../components/RuleText';
import SectionTitle from '../../components/SectionTitle';
import { DOMESTIC_RULES, GENERAL_RULES } from '../../constants/ruleExplanations';
import { isDomestic } from '../../rules/ruleSet';

export function getRule(profile, topic) {
  return (isDomestic(profile) && DOMESTIC_RULES[topic]) || GENERAL_RULES[topic];
}

export default function RuleSection({ rule }) {
  return (
    <>
      <SectionTitle title="The rule" />
      <Card>
        <RuleText rule={rule} />
      </Card>
    </>
  );
}
