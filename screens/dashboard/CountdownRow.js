import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import AppText from '../../components/AppText';
import HintText from '../../components/HintText';
import Icon from '../../components/Icon';
import ProgressBar from '../../components/ProgressBar';
import Touchable from '../../components/Touchable';
import { LIMIT_LABELS } from '../../constants/limitLabels';
import { colors } from '../../styles/colors';
import { layout, spacing } from '../../styles/layout';
import { formatSpokenDuration } from '../../utils/format';
import { formatRemaining, getStateColor } from './countdownText';

function CountdownRow({ limitKey, remainingMin, limitMin, detail }) {
  const navigation = useNavigation();
  const { label } = LIMIT_LABELS[limitKey];
  const stateColor = getStateColor(remainingMin);
  const spokenValue = `${formatRemaining(remainingMin, formatSpokenDuration)}${remainingMin > 0 ? ' left' : ''}`;

  return (
    <Animated.View layout={LinearTransition.duration(220)}>
      <Touchable
        aria-label={`${label}, ${spokenValue}, ${detail}`}
        onPress={() => navigation.navigate('Explanation', { topic: limitKey })}
        style={styles.row}
      >
        <View style={layout.row}>
          <View style={[layout.fill, layout.baselineRow]}>
            <AppText variant="label">{label}</AppText>
            <HintText variant="caption">{detail}</HintText>
          </View>
          {stateColor === colors.accent && <Icon name="warning" size={15} />}
          <AppText variant="section" color={stateColor} testID={`remaining-${limitKey}`}>
            {formatRemaining(remainingMin)}
          </AppText>
        </View>
        <ProgressBar fraction={remainingMin > 0 ? remainingMin / limitMin : 1} color={stateColor} />
      </Touchable>
    </Animated.View>
  );
}

export default memo(CountdownRow);

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: 7 },
});
