import { MIN_TRIGGER_DELAY_MS } from '../constants/alerts';
import { sortBy } from '../utils/array';

const MAX_PENDING_COUNT = 64;

/**
 * An in-memory AlertScheduler. Like the real one, it posts an alert that is due within 2 s at once.
 * Like the platforms, it shows nothing for an older date and keeps the soonest 64 pending alerts.
 */
export function createFakeAlertScheduler({
  getCurrentTime,
  hasExactAlarmSetting = true,
  switches: initialSwitches,
}) {
  const state = {
    switches: {
      notifications: true,
      exactAlarms: true,
      shouldThrow: false,
      shouldGrantRequests: true,
      ...initialSwitches,
    },
    pending: [],
    delivered: [],
    ongoing: null,
  };

  function removePending(id) {
    state.pending = state.pending.filter((notification) => notification.id !== id);
  }

  const grantPermission = async (name) => {
    state.switches[name] ||= state.switches.shouldGrantRequests;
  };

  return {
    state,
    hasExactAlarmSetting,

    setSwitches: (switches) => Object.assign(state.switches, switches),

    /** Delivers everything that is due at `time`. */
    advanceTo(time) {
      state.delivered.push(...state.pending.filter(({ fireAt }) => fireAt <= time));
      state.pending = state.pending.filter(({ fireAt }) => fireAt > time);

      const deadline = state.ongoing?.deadline;
      if (deadline && deadline.at <= time) {
        state.ongoing =
          deadline.text && !(deadline.clearAt <= time) ? { text: deadline.text, deadline } : null;
      }
    },

    permissions: async () => ({
      notifications: state.switches.notifications,
      exactAlarms: state.switches.exactAlarms,
    }),
    requestNotifications: () => grantPermission('notifications'),
    requestExactAlarms: () => grantPermission('exactAlarms'),

    async schedule(alert) {
      if (state.switches.shouldThrow) {
        throw new Error('schedule failed because shouldThrow is true');
      }
      if (!state.switches.notifications) return null;

      const notification = { ...alert, id: `${alert.limitKey}-${alert.fireAt}` };
      removePending(notification.id);
      const delayMs = alert.fireAt - getCurrentTime();
      if (delayMs >= MIN_TRIGGER_DELAY_MS) {
        state.pending = sortBy([...state.pending, notification], ({ fireAt }) => fireAt).slice(
          0,
          MAX_PENDING_COUNT,
        );
      } else if (delayMs > -MIN_TRIGGER_DELAY_MS) {
        state.delivered.push(notification);
      }
      return notification.id;
    },

    cancel: async (id) => removePending(id),

    async cancelAll() {
      state.pending = [];
    },

    async setOngoing(text, deadline) {
      state.ongoing = text && state.switches.notifications ? { text, deadline } : null;
    },
  };
}
