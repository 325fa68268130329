import Notice from '../../components/Notice';
import { useActions, useAppState } from '../../context/AppContext';

export default function PermissionNotices() {
  const areNotificationsOff = useAppState(
    ({ permissions }) => permissions?.notifications === false,
  );
  const areExactAlarmsOff = useAppState(({ permissions }) => permissions?.exactAlarms === false);
  const { requestNotifications, requestExactAlarms } = useActions();

  return (
    <>
      {areNotificationsOff && (
        <Notice
          icon="notifications-off"
          text="Notifications are off, so you will only see warnings on this screen."
          actionLabel="Turn on"
          onAction={requestNotifications}
        />
      )}
      {areExactAlarmsOff && (
        <Notice
          icon="alarm"
          text="Exact alarms are off, so alerts may be up to an hour late."
          actionLabel="Allow"
          onAction={requestExactAlarms}
        />
      )}
    </>
  );
}
