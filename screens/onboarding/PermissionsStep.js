import HintText from '../../components/HintText';
import { useActions, useAppState, useServices } from '../../context/AppContext';
import PermissionCard from './PermissionCard';
import StepHeading from './StepHeading';

export default function PermissionsStep() {
  const permissions = useAppState((state) => state.permissions);
  const { requestNotifications, requestExactAlarms } = useActions();
  const { hasExactAlarmSetting } = useServices().alertScheduler;

  return (
    <>
      <StepHeading
        title="Get warned in time"
        detail="Alerts sound before each limit, even with the app closed."
      />
      <PermissionCard
        icon="notifications-outline"
        title="Notifications"
        detail="For the warnings, and your next limit on the lock screen"
        isGranted={permissions?.notifications}
        actionLabel="Allow notifications"
        onRequest={requestNotifications}
      />
      {hasExactAlarmSetting && (
        <PermissionCard
          icon="alarm-outline"
          title="Exact alarms"
          detail="Without them, Android can hold an alert back by up to an hour"
          isGranted={permissions?.exactAlarms}
          actionLabel="Allow exact alarms"
          onRequest={requestExactAlarms}
        />
      )}
      <HintText>
        Silent mode, Do Not Disturb and a driving focus can mute alerts. Allow Hourhaul through
        them, then send a test alert from Settings.
      </HintText>
    </>
  );
}
