import { useNavigation } from '@react-navigation/native';
import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import ActivityRow from '../../components/ActivityRow';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Divider from '../../components/Divider';
import HintText from '../../components/HintText';
import Icon from '../../components/Icon';
import ModeTotals from '../../components/ModeTotals';
import Touchable from '../../components/Touchable';
import { HOUR_MS } from '../../constants/time';
import { useNow, useToday } from '../../context/AppContext';
import { formatInfringement } from '../../rules/limitText';
import { colors } from '../../styles/colors';
import { layout, spacing } from '../../styles/layout';
import { getDurationMs } from '../../utils/duration';
import { formatDate } from '../../utils/format';
import DraggableDayStrip from './DraggableDayStrip';

function listDayTags(day) {
  const hourCount = getDurationMs(day) / HOUR_MS;
  return [
    day.leaveDay && 'Leave',
    day.summary && 'Totals only',
    hourCount !== 24 && `${hourCount} h day`,
  ].filter(Boolean);
}

function DayCard({ day, isExpanded, onToggle }) {
  const navigation = useNavigation();
  const now = useNow();
  const isToday = useToday() === day.date;

  return (
    <Card style={styles.card} testID={`day-${day.date}`}>
      <Touchable aria-expanded={isExpanded} onPress={() => onToggle(day.date)} style={layout.row}>
        <View style={[layout.fill, layout.baselineRow]}>
          <AppText variant="section">{isToday ? 'Today' : formatDate(day.date)}</AppText>
          {isToday && <HintText>{formatDate(day.date)}</HintText>}
        </View>
        <AppText variant="tag" color={colors.accent}>
          {listDayTags(day).join(' · ')}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.secondaryText} />
      </Touchable>
      <DraggableDayStrip day={day} now={now} />
      <ModeTotals totals={day.totals} style={styles.totals} />

      {day.infringements.length > 0 && (
        <View style={[layout.wrappingRow, styles.infringements]}>
          {day.infringements.map((infringement, index) => (
            <Chip
              key={index}
              label={formatInfringement(infringement)}
              icon="chevron-forward"
              color={colors.danger}
              onPress={() => navigation.navigate('Infringement', { infringement })}
            />
          ))}
        </View>
      )}

      {isExpanded && day.items.length === 0 && (
        <HintText style={styles.totals}>Nothing recorded.</HintText>
      )}
      {isExpanded &&
        [...day.items].reverse().map((item) => (
          <Fragment key={item.start}>
            <Divider />
            <ActivityRow item={item} day={day} />
          </Fragment>
        ))}
    </Card>
  );
}

export default memo(DayCard);

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs, paddingBottom: 0, marginBottom: spacing.md },
  totals: { paddingTop: 6, paddingBottom: spacing.md },
  infringements: { marginTop: -spacing.sm, marginBottom: 6 },
});
