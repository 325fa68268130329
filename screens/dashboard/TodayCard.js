import { View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import DayStrip from '../../components/DayStrip';
import HintText from '../../components/HintText';
import ModeTotals from '../../components/ModeTotals';
import { useToday } from '../../context/AppContext';
import { useLog } from '../../hooks/useLog';
import { layout } from '../../styles/layout';
import { formatDate } from '../../utils/format';

/** GB domestic rules have three countdowns, which leaves room to show the day so far. */
export default function TodayCard() {
  const today = useToday();
  const day = useLog(today, today).log?.days[0];
  if (!day) return null;

  return (
    <Card>
      <View style={layout.baselineRow}>
        <AppText variant="section">Today</AppText>
        <HintText>{formatDate(day.date)}</HintText>
      </View>
      <DayStrip day={day} />
      <ModeTotals totals={day.totals} />
    </Card>
  );
}
