import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useServices } from '../../context/AppContext';
import { createDefaultProfile } from '../../rules/defaultProfile';
import { colors } from '../../styles/colors';
import { layout, radii } from '../../styles/layout';
import PermissionsButton from './PermissionsButton';
import PermissionsStep from './PermissionsStep';
import RuleSetStep from './RuleSetStep';
import StartStep from './StartStep';
import WeekStep from './WeekStep';

const STEPS = [RuleSetStep, WeekStep, PermissionsStep, StartStep];

export default function SetupScreen({ navigation }) {
  const { createId, getCurrentTime, getDeviceTimeZone } = useServices();
  const [stepIndex, setStepIndex] = useState(0);
  const [defaultValues] = useState(() =>
    createDefaultProfile({ id: createId(), timeZone: getDeviceTimeZone(), now: getCurrentTime() }),
  );
  const { control, setValue } = useForm({ defaultValues });
  const profile = useWatch({ control });
  usePreventRemove(stepIndex > 0, () => setStepIndex(stepIndex - 1));

  const Step = STEPS[stepIndex];
  const showNextStep = () => setStepIndex(stepIndex + 1);
  const updateProfile = (fields) =>
    Object.entries(fields).forEach(([name, value]) => setValue(name, value));
  const nextButton =
    Step === PermissionsStep ? (
      <PermissionsButton onPress={showNextStep} />
    ) : (
      <Button label="Continue" onPress={showNextStep} />
    );

  const header = (
    <ScreenHeader onBack={navigation.goBack}>
      <View
        accessible
        role="img"
        aria-label={`Step ${stepIndex + 1} of ${STEPS.length}`}
        style={layout.wrappingRow}
      >
        {STEPS.map((_, index) => (
          <View key={index} style={[styles.dot, index === stepIndex && styles.activeDot]} />
        ))}
      </View>
    </ScreenHeader>
  );

  return (
    <Screen key={stepIndex} header={header} footer={Step !== StartStep && nextButton}>
      <Step profile={profile} onChange={updateProfile} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.outline },
  activeDot: { width: 24, backgroundColor: colors.accent },
});
