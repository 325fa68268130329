import { isDomestic } from '../rules/ruleSet';
import { deriveState, readRecentEntries } from './records';
import { runWrite } from './runWrite';

const MAX_DISMISSED_PROMPT_COUNT = 100;

export function createSettingsSlice(dependencies) {
  const { set, get, services } = dependencies;
  const { database, getCurrentTime } = services;

  async function writeProfile(profile) {
    // Another zone or reference period can need more history than is in memory.
    const entries = await readRecentEntries(services, profile);
    await database.replaceTables({ profile: [profile] });
    const records = {
      summaries: [],
      leave: [],
      firstEntryStart: null,
      firstRecordAt: null,
      ...get().records,
      profile,
      entries,
    };
    set({ ...deriveState(services, records), isActivityChange: false });
  }

  return {
    /** The route that opens over the dashboard when setup or a first-run restore ends. */
    routeAfterSetup: null,

    completeSetup(profile, routeAfterSetup = null) {
      set({ routeAfterSetup });
      return runWrite(dependencies, () => writeProfile(profile));
    },

    consumeRouteAfterSetup() {
      const { routeAfterSetup } = get();
      set({ routeAfterSetup: null });
      return routeAfterSetup;
    },

    updateProfile: (fields) =>
      runWrite(dependencies, () => {
        const previous = get().records.profile;
        const profile = { ...previous, ...fields };
        if (isDomestic(profile) !== isDomestic(previous)) {
          profile.ruleSetChangedAt = getCurrentTime();
        }
        return writeProfile(profile);
      }),

    setPreference: (name, value) =>
      runWrite(dependencies, async () => {
        await database.writePreference(name, value);
        set({ preferences: { ...get().preferences, [name]: value } });
      }),

    dismissPrompt(promptId) {
      const promptIds = [...(get().preferences.dismissedPromptIds ?? []), promptId];
      return get().setPreference(
        'dismissedPromptIds',
        promptIds.slice(-MAX_DISMISSED_PROMPT_COUNT),
      );
    },
  };
}
