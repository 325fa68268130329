import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { getLocalDate } from '../utils/timeZone';

/** Holds `{ services, store }`. */
export const AppContext = createContext(null);

export function useServices() {
  return useContext(AppContext).services;
}

export function useAppState(selector) {
  return useStore(useContext(AppContext).store, selector);
}

/** Returns the store's actions without subscribing to its state. */
export function useActions() {
  return useContext(AppContext).store.getInitialState();
}

export function useProfile() {
  return useAppState((state) => state.records.profile);
}

/** Returns the current result of `evaluateRules`. */
export function useEvaluation() {
  return useAppState((state) => state.evaluation);
}

export function useNow() {
  return useAppState((state) => state.now);
}

/** Returns the current date in the home zone. */
export function useToday() {
  return useAppState((state) => getLocalDate(state.now, state.records.profile.timeZone));
}
