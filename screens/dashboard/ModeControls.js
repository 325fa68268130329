import { StyleSheet, View } from 'react-native';

import ModeButtons from '../../components/ModeButtons';
import { useActions, useAppState } from '../../context/AppContext';
import { spacing } from '../../styles/layout';
import CurrentModeRow from './CurrentModeRow';

export default function ModeControls() {
  const currentMode = useAppState((state) => state.evaluation.currentMode);
  const { selectMode } = useActions();
  return (
    <View style={styles.controls}>
      <CurrentModeRow />
      <ModeButtons activeMode={currentMode} onSelect={selectMode} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
