import { useClockTick } from '../../hooks/useClockTick';
import { useSnackbarTimeout } from '../../hooks/useSnackbarTimeout';

/** Runs the timers in a leaf component, so that a tick does not render the navigator. */
export default function StoreTimers() {
  useClockTick();
  useSnackbarTimeout();
  return null;
}
