import { AppState } from 'react-native';

import { isValidTimeZone } from '../utils/timeZone';

/** Ids only have to be unique within one driver's records. */
export function createRandomId() {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}

export function getDeviceTimeZone() {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return isValidTimeZone(timeZone) ? timeZone : 'UTC';
}

/** Calls `listener` whenever the app returns to the foreground. Returns the unsubscribe function. */
export function subscribeToForeground(listener) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
