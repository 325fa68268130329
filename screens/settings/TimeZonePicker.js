import { useState } from 'react';
import { FlatList, KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import EmptyState from '../../components/EmptyState';
import ErrorCard from '../../components/ErrorCard';
import OptionCard from '../../components/OptionCard';
import ScreenHeader from '../../components/ScreenHeader';
import TextField from '../../components/TextField';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/layout';
import { formatZoneName } from '../../utils/format';
import { isValidTimeZone } from '../../utils/timeZone';
import { searchTimeZones } from './searchTimeZones';

export default function TimeZonePicker({ value, onSelect, onClose }) {
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const [rejectedZone, setRejectedZone] = useState(null);

  function selectZone(zone) {
    if (!isValidTimeZone(zone)) {
      setRejectedZone(zone);
      return;
    }
    onSelect(zone);
    onClose();
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      aria-label="Home time zone"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
        <ScreenHeader title="Home time zone" onBack={onClose} />
        <View style={styles.content}>
          <TextField
            label="Search for a city"
            placeholder="Search for a city"
            value={query}
            onChangeText={setQuery}
          />
          {rejectedZone && (
            <ErrorCard
              message={`This phone does not know ${formatZoneName(rejectedZone)}. Choose a city that keeps the same time.`}
            />
          )}
        </View>
        <FlatList
          data={searchTimeZones(query, value)}
          keyExtractor={(zone) => zone}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.sm }]}
          ListEmptyComponent={
            <EmptyState
              icon="search-outline"
              title="No city found"
              body="Try your capital city, such as London or Warsaw."
            />
          }
          renderItem={({ item: zone }) => (
            <OptionCard
              label={formatZoneName(zone)}
              detail={zone.split('/')[0]}
              isSelected={zone === value}
              onPress={() => selectZone(zone)}
            />
          )}
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
