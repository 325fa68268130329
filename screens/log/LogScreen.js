import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import HintText from '../../components/HintText';
import IconButton from '../../components/IconButton';
import LogReadStatus from '../../components/LogReadStatus';
import Screen from '../../components/Screen';
import { useToday } from '../../context/AppContext';
import { colors } from '../../styles/colors';
import { layout, spacing } from '../../styles/layout';
import { toggleItem } from '../../utils/array';
import DayCard from './DayCard';
import { useLogPages } from './useLogPages';
import WeekHeader from './WeekHeader';

export default function LogScreen({ navigation }) {
  const today = useToday();
  const { isEmpty, rows, hasMore, hasFailed, readNextPage, retryRead } = useLogPages();
  const [expandedDates, setExpandedDates] = useState([today]);
  const toggleDate = useCallback(
    (date) => setExpandedDates((dates) => toggleItem(dates, date)),
    [],
  );
  const openWeekSoFar = () => navigation.navigate('WeekSoFar');

  const renderRow = ({ item: { day, week } }) =>
    day ? (
      <DayCard day={day} isExpanded={expandedDates.includes(day.date)} onToggle={toggleDate} />
    ) : (
      <WeekHeader week={week} />
    );

  const addButton = (
    <IconButton
      icon="add-circle"
      label="Add entry"
      size={32}
      color={colors.accent}
      onPress={() => navigation.navigate('EntryEditor', {})}
    />
  );
  const footer = (
    <View style={layout.row}>
      <HintText variant="caption" style={layout.fill}>
        Hold an edge on a strip to drag it.
      </HintText>
      <Button variant="link" icon="calendar-outline" label="Week so far" onPress={openWeekSoFar} />
    </View>
  );

  return (
    <Screen title="Log" headerAction={addButton} isScrollable={isEmpty} footer={!isEmpty && footer}>
      {isEmpty ? (
        <EmptyState
          icon="list"
          title="No activity yet"
          body="Tap a mode on the dashboard, or add the hours you have already worked."
        >
          <Button
            variant="outline"
            icon="calendar-outline"
            label="Week so far"
            onPress={openWeekSoFar}
          />
        </EmptyState>
      ) : (
        <FlashList
          testID="log-list"
          data={rows}
          renderItem={renderRow}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          onEndReached={readNextPage}
          onEndReachedThreshold={2}
          contentContainerStyle={styles.list}
          ListFooterComponent={
            hasMore || hasFailed ? (
              <LogReadStatus hasFailed={hasFailed} onRetry={retryRead} />
            ) : null
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
});
