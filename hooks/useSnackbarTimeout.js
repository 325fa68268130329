import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { SECOND_MS } from '../constants/time';
import { useActions, useAppState } from '../context/AppContext';

const SNACKBAR_TIMEOUT_MS = 10 * SECOND_MS;

export function useSnackbarTimeout() {
  const snackbar = useAppState((state) => state.snackbar);
  const { hideSnackbar } = useActions();

  useEffect(() => {
    if (!snackbar) return undefined;
    AccessibilityInfo.announceForAccessibility(snackbar.text);
    const timeout = setTimeout(hideSnackbar, SNACKBAR_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [snackbar, hideSnackbar]);
}
