import { StyleSheet, View } from 'react-native';

import OptionCard from '../../components/OptionCard';
import { RULE_SET_LABELS, RULE_SETS } from '../../constants/profile';
import { spacing } from '../../styles/layout';

const DETAILS = {
  EU: 'Lorries over 3.5 t in the UK and the EU',
  AETR: 'Journeys beyond the EU, such as to Turkey',
  GB: 'Vans and exempt lorries inside Great Britain',
};

export default function RuleSetOptions({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Rule set" style={styles.options}>
      {Object.values(RULE_SETS).map((ruleSet) => (
        <OptionCard
          key={ruleSet}
          label={RULE_SET_LABELS[ruleSet]}
          detail={DETAILS[ruleSet]}
          isSelected={ruleSet === value}
          onPress={() => onChange(ruleSet)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: 10, marginBottom: spacing.sm },
});
