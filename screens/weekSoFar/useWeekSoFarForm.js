import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useActions, useAppState, useNow } from '../../context/AppContext';
import { createFormValues, restoreDraft } from '../../rules/weekSoFar/formValues';
import { parseForm } from '../../rules/weekSoFar/parseForm';

/** Holds the sheet's form. The store keeps unsaved values, so closing the sheet loses nothing. */
export function useWeekSoFarForm() {
  const records = useAppState((state) => state.records);
  const draft = useAppState((state) => state.weekSoFarDraft);
  const now = useNow();
  const { saveWeekSoFar, setWeekSoFarDraft } = useActions();
  const [initialValues] = useState(() => createFormValues({ ...records, now }));
  const [error, setError] = useState(null);
  const { control, getValues, setValue, handleSubmit, formState } = useForm({
    defaultValues: restoreDraft(initialValues, draft),
  });
  const values = useWatch({ control });

  return {
    values,
    parsedForm: parseForm({ ...records, now }, values),
    error,
    isSaving: formState.isSubmitting,

    changeValue(name, value) {
      setValue(name, value);
      setError(null);
      setWeekSoFarDraft({ initialValues, values: getValues() });
    },

    /** Calls `onResult` with `{ isSaved, error }`. */
    submitForm: (onResult) =>
      handleSubmit(async (submittedValues) => {
        const result = await saveWeekSoFar(submittedValues);
        if (result.isSaved) setWeekSoFarDraft(null);
        setError(result.error);
        onResult(result);
      })(),
  };
}
