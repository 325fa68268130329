import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import HintText from '../../components/HintText';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionTitle from '../../components/SectionTitle';
import { colors } from '../../styles/colors';
import { layout, radii } from '../../styles/layout';

/** Shows how many of `maxCount` uses remain. `uses` holds the ListRow props of each one spent. */
export default function AllowanceSummary({ remainingCount, maxCount, body, uses }) {
  return (
    <>
      <Card tone="feature">
        <AppText variant="headline">
          {remainingCount} of {maxCount} left
        </AppText>
        <View style={layout.columns}>
          {Array.from({ length: maxCount }, (_, index) => (
            <View
              key={index}
              style={[styles.slot, index < remainingCount && styles.availableSlot]}
            />
          ))}
        </View>
        <HintText variant="body" color={colors.featureText}>
          {body}
        </HintText>
      </Card>
      <SectionTitle title="What counted" />
      <RowGroup>
        {uses.length === 0 && <ListRow label="None used" />}
        {uses.map((rowProps, index) => (
          <ListRow key={index} {...rowProps} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, height: 10, borderRadius: radii.pill, backgroundColor: colors.featureTrack },
  availableSlot: { backgroundColor: colors.accent },
});
