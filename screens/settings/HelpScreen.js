import { Fragment } from 'react';
import { View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ExpandableRow from '../../components/ExpandableRow';
import RowGroup from '../../components/RowGroup';
import RuleText from '../../components/RuleText';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import { NOT_CALCULATED, TACHOGRAPH_DIFFERENCES } from '../../constants/helpText';
import { RULE_GROUPS } from '../../constants/ruleExplanations';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';

export default function HelpScreen() {
  const renderBullets = (sentences) => (
    <Card>
      {sentences.map((sentence) => (
        <View key={sentence} style={layout.columns}>
          <AppText color={colors.accent} aria-hidden>
            •
          </AppText>
          <AppText style={layout.fill}>{sentence}</AppText>
        </View>
      ))}
    </Card>
  );

  return (
    <Screen title="Help and rules" contentStyle={layout.stack}>
      {RULE_GROUPS.map(({ title, rules }) => (
        <Fragment key={title}>
          <SectionTitle title={title} />
          <RowGroup>
            {Object.values(rules).map((rule) => (
              <ExpandableRow key={rule.title} label={rule.title}>
                <RuleText rule={rule} />
              </ExpandableRow>
            ))}
          </RowGroup>
        </Fragment>
      ))}
      <SectionTitle title="Why your tachograph can differ" />
      {renderBullets(TACHOGRAPH_DIFFERENCES)}
      <SectionTitle title="Not calculated" />
      {renderBullets(NOT_CALCULATED)}
    </Screen>
  );
}
