import { useEffect, useRef, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import Card from '../../components/Card';
import ErrorCard from '../../components/ErrorCard';
import InstantField from '../../components/InstantField';
import ModeButtons from '../../components/ModeButtons';
import Screen from '../../components/Screen';
import ToggleRow from '../../components/ToggleRow';
import { WORK } from '../../constants/modes';
import { MINUTE_MS } from '../../constants/time';
import { useActions, useNow, useProfile, useToday } from '../../context/AppContext';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/layout';
import { getMinuteStart } from '../../utils/timeZone';
import DiscardGuard from './DiscardGuard';
import DraftPreview from './DraftPreview';
import EntryActions from './EntryActions';
import { createEntryFormValues, isShortened, parseEntryForm } from './entryForm';

const DEFAULT_ENTRY_MS = 15 * MINUTE_MS;

/** Edits `route.params.entry`, fills `route.params.gap`, or adds an entry when neither is set. */
export default function EntryEditorScreen({ navigation, route }) {
  const { entry, gap } = route.params;
  const { timeZone } = useProfile();
  const now = useNow();
  const today = useToday();
  const { saveEntry } = useActions();
  const scrollRef = useRef(null);
  const [isDone, setIsDone] = useState(false);
  const [rejection, setRejection] = useState(null);
  const [original] = useState(
    () =>
      entry ?? {
        mode: WORK,
        start: getMinuteStart(now) - DEFAULT_ENTRY_MS,
        end: getMinuteStart(now),
        ...gap,
      },
  );

  const { control, formState, handleSubmit } = useForm({
    defaultValues: createEntryFormValues(original, now, timeZone),
  });
  const values = useWatch({ control });
  const { draft, error: inputError } = parseEntryForm(values, original, timeZone);
  // An error applies until the form describes another entry.
  const draftKey = JSON.stringify(draft ?? inputError);
  const error = rejection?.draftKey === draftKey ? rejection.error : null;

  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  function submitEntry(shouldTrimConflicts) {
    Keyboard.dismiss();
    return handleSubmit(async ({ shouldFillGaps }) => {
      const result = draft
        ? await saveEntry(draft, { original, shouldTrimConflicts, shouldFillGaps })
        : { error: inputError };
      setRejection({ draftKey, error: result.error });
      if (result.isSaved) setIsDone(true);
    })();
  }

  const renderField = (name, renderInput) => (
    <Controller control={control} name={name} render={({ field }) => renderInput(field)} />
  );
  const renderInstantField = (name, label) =>
    renderField(name, ({ value, onChange }) => (
      <InstantField
        label={label}
        value={value}
        maxDate={today}
        hasError={error?.field === name}
        onChange={onChange}
      />
    ));
  const renderToggle = (name, label, detail) =>
    renderField(name, ({ value, onChange }) => (
      <ToggleRow label={label} detail={detail} isOn={value} onChange={onChange} />
    ));

  return (
    <Screen
      title={entry ? 'Edit entry' : 'Add entry'}
      scrollRef={scrollRef}
      footer={
        <Button
          label="Save"
          isBusy={formState.isSubmitting}
          onPress={() => (entry && !formState.isDirty ? setIsDone(true) : submitEntry(false))}
        />
      }
    >
      <DraftPreview draft={draft ?? original} />
      {renderField('mode', ({ value, onChange }) => (
        <ModeButtons activeMode={value} onSelect={onChange} />
      ))}
      <Card style={styles.times}>
        {renderInstantField('start', 'Start')}
        {!values.isOpen && renderInstantField('end', 'End')}
        {renderToggle('isOpen', 'Still running')}
        {entry &&
          draft &&
          isShortened(draft, entry) &&
          renderToggle(
            'shouldFillGaps',
            'Stretch the entry next to it',
            'Otherwise the time you free is not recorded',
          )}
      </Card>
      {error && (
        <View onLayout={() => scrollRef.current.scrollToEnd()}>
          <ErrorCard message={error.message}>
            {error.trimLabel && (
              <Button
                variant="outline"
                label={error.trimLabel}
                onPress={() => submitEntry(true)}
                style={styles.trimButton}
              />
            )}
          </ErrorCard>
        </View>
      )}
      {entry && (
        <EntryActions
          entry={entry}
          hasUnsavedChanges={formState.isDirty}
          onSaved={() => setIsDone(true)}
        />
      )}
      <DiscardGuard hasUnsavedChanges={formState.isDirty && !isDone} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  times: { gap: 2, paddingVertical: spacing.xs },
  trimButton: { borderColor: colors.danger },
});
