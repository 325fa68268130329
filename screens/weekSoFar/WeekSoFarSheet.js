import BottomSheet, { BottomSheetBackdrop } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';
import WeekSoFarForm from './WeekSoFarForm';

const SNAP_POINTS = ['100%'];

function renderBackdrop(props) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.9} />;
}

// The library's own background and handle are announced as sliders by screen readers.
function renderBackground({ style }) {
  return <View style={[style, styles.background]} />;
}

function renderHandle() {
  return <View style={styles.handle} />;
}

/** The sheet is a route, so Android's back button closes it. `route.params.date` opens that day. */
export default function WeekSoFarSheet({ navigation, route }) {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);

  return (
    <BottomSheet
      ref={sheetRef}
      snapPoints={SNAP_POINTS}
      topInset={insets.top + spacing.md}
      enableDynamicSizing={false}
      enablePanDownToClose
      enableContentPanningGesture={false}
      keyboardBehavior="extend"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={renderBackdrop}
      backgroundComponent={renderBackground}
      handleComponent={renderHandle}
      onClose={navigation.goBack}
    >
      <WeekSoFarForm initialDate={route.params?.date} onClose={() => sheetRef.current.close()} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    backgroundColor: colors.field,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
});
