import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import DayStrip from '../../components/DayStrip';
import { useNow, useProfile } from '../../context/AppContext';
import { useLog } from '../../hooks/useLog';
import { getDayInterval } from '../../rules/log/describeLog';
import { spacing } from '../../styles/layout';
import { getLocalDate } from '../../utils/timeZone';

/** Shows the day of `draft` with markers at the draft's start and end. */
export default function DraftPreview({ draft }) {
  const { timeZone } = useProfile();
  const now = useNow();
  const date = getLocalDate(draft.start, timeZone);
  const day = useLog(date, date).log?.days[0] ?? { ...getDayInterval(date, timeZone), items: [] };
  return (
    <Card style={styles.card}>
      <DayStrip day={day} markerInstants={[draft.start, draft.end ?? now]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
});
