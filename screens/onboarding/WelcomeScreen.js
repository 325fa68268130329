import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import AppText from '../../components/AppText';
import BadgeRow from '../../components/BadgeRow';
import Button from '../../components/Button';
import Card from '../../components/Card';
import HintText from '../../components/HintText';
import Screen from '../../components/Screen';
import { DISCLAIMER_TEXT, DISCLAIMER_TITLE } from '../../constants/legalText';
import { useActions } from '../../context/AppContext';
import { spacing } from '../../styles/layout';
import { LOGO_PATHS } from '../../styles/logo';

export default function WelcomeScreen({ navigation }) {
  const { pickBackup } = useActions();

  // The buttons scroll with the content, so the disclaimer is seen before it is accepted.
  return (
    <Screen contentStyle={styles.content}>
      <View style={styles.hero}>
        <Svg width={116} height={116} viewBox="0 0 100 100" strokeLinecap="round" aria-hidden>
          {LOGO_PATHS.map((pathProps) => (
            <Path key={pathProps.d} {...pathProps} />
          ))}
        </Svg>
        <AppText role="heading" variant="display" style={styles.name}>
          Hourhaul
        </AppText>
        <HintText style={styles.tagline}>Know which limit runs out next.</HintText>
      </View>
      <BadgeRow
        icon="timer-outline"
        title="Every limit on one screen"
        detail="EU, AETR, GB domestic and working time"
      />
      <BadgeRow
        icon="alarm-outline"
        title="An alert before you run out"
        detail="Nothing to touch while you drive"
      />
      <BadgeRow
        icon="lock-closed-outline"
        title="Works offline"
        detail="No account, no ads, no tracking"
      />
      <Card style={styles.disclaimer}>
        <AppText variant="strong">{DISCLAIMER_TITLE}</AppText>
        <HintText variant="body">{DISCLAIMER_TEXT}</HintText>
      </Card>
      <View>
        <Button label="I understand" onPress={() => navigation.navigate('Setup')} />
        <Button variant="text" label="Restore from backup" onPress={pickBackup} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.lg,
  },
  name: { marginTop: spacing.lg },
  tagline: { fontSize: 18, lineHeight: 26, textAlign: 'center' },
  disclaimer: { gap: spacing.xs, marginVertical: spacing.md },
});
