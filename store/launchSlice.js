import { deriveState, readStoredState } from './records';

export function createLaunchSlice({ set, get, services }) {
  return {
    async launchApp() {
      set({ launchStatus: 'loading' });
      try {
        await services.database.open();
        const storedState = await readStoredState(services);
        set({
          ...storedState,
          deviceTimeZone: services.getDeviceTimeZone(),
          launchStatus: 'ready',
        });
      } catch (error) {
        console.warn('The database could not be opened', error);
        set({ launchStatus: 'failed' });
      }
    },

    refreshClock: () => set(deriveState(services, get().records)),

    handleForeground: () =>
      set({
        ...deriveState(services, get().records),
        deviceTimeZone: services.getDeviceTimeZone(),
        foregroundCount: get().foregroundCount + 1,
      }),
  };
}
