import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../styles/colors';
import { layout, spacing } from '../styles/layout';
import { formatInstantInput, parseInstantInput } from '../utils/instantInput';
import Button from './Button';
import ErrorCard from './ErrorCard';
import InstantField from './InstantField';
import KeyButton from './KeyButton';

/**
 * Asks for one instant. `onSubmit(instant)` resolves to `{ error }`, which the form shows.
 * `presets` is a list of `{ text, label, instant }`, each submitted with one tap.
 */
export default function InstantForm({
  fieldLabel,
  initialInstant,
  timeZone,
  presets = [],
  confirmLabel,
  onSubmit,
}) {
  const [originalInstant] = useState(initialInstant);
  const [input, setInput] = useState(() => formatInstantInput(initialInstant, timeZone));
  const [errorMessage, setErrorMessage] = useState(null);

  async function submitInstant(instant) {
    const { error } = await onSubmit(instant);
    setErrorMessage(error?.message);
  }

  function submitInput() {
    const { instant, error } = parseInstantInput(input, timeZone, { originalInstant });
    if (error) setErrorMessage(error);
    else submitInstant(instant);
  }

  function changeInput(value) {
    setInput(value);
    setErrorMessage(null);
  }

  return (
    <>
      {presets.length > 0 && (
        <View style={layout.columns}>
          {presets.map(({ text, label, instant }) => (
            <KeyButton
              key={text}
              text={text}
              label={label}
              onPress={() => submitInstant(instant)}
              style={styles.preset}
            />
          ))}
        </View>
      )}
      <InstantField
        label={fieldLabel}
        value={input}
        stepsMin={[5]}
        hasError={Boolean(errorMessage)}
        onChange={changeInput}
      />
      {errorMessage && <ErrorCard message={errorMessage} />}
      <Button label={confirmLabel} onPress={submitInput} style={styles.confirm} />
    </>
  );
}

const styles = StyleSheet.create({
  confirm: { marginTop: spacing.xs },
  preset: {
    flex: 1,
    minHeight: 56,
    paddingHorizontal: 0,
    borderColor: colors.featureBorder,
    backgroundColor: colors.feature,
  },
});
