import { createStore } from 'zustand/vanilla';

import { createSerialQueue } from '../utils/serialQueue';
import { subscribeAlertScheduling } from './alertScheduling';
import { createExportSlice } from './exportSlice';
import { createLaunchSlice } from './launchSlice';
import { createLogQuerySlice } from './logQuerySlice';
import { createLogSlice } from './logSlice';
import { createPermissionSlice } from './permissionSlice';
import { createRestoreSlice } from './restoreSlice';
import { createSettingsSlice } from './settingsSlice';
import { subscribeWeeklyRestCache } from './weeklyRestCache';

const INITIAL_STATE = {
  launchStatus: 'loading',
  // The input of `evaluateRules` without `now`. It holds the recent entries only.
  records: null,
  preferences: {},
  now: 0,
  isClockBehind: false,
  deviceTimeZone: 'UTC',
  evaluation: null,
  // True if a tap or an edit produced the current `records`.
  isActivityChange: false,
  foregroundCount: 0,
  snackbar: null,
  planForm: null,
  weekSoFarDraft: null,
};

export function createAppStore(services) {
  const store = createStore((set, get) => {
    // Each write sees the state that the previous one left.
    const dependencies = { set, get, services, enqueueWrite: createSerialQueue() };
    return {
      ...INITIAL_STATE,
      ...createLaunchSlice(dependencies),
      ...createLogSlice(dependencies),
      ...createLogQuerySlice(dependencies),
      ...createSettingsSlice(dependencies),
      ...createPermissionSlice(dependencies),
      ...createExportSlice(dependencies),
      ...createRestoreSlice(dependencies),
      hideSnackbar: () => set({ snackbar: null }),
      setPlanForm: (planForm) => set({ planForm }),
      setWeekSoFarDraft: (weekSoFarDraft) => set({ weekSoFarDraft }),
    };
  });
  subscribeAlertScheduling(store, services);
  subscribeWeeklyRestCache(store, services);
  return store;
}
