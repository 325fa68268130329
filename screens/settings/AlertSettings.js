import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { useActions, useAppState, useServices } from '../../context/AppContext';
import { colors } from '../../styles/colors';
import AlertLeadRow from './AlertLeadRow';

function getStatusProps(isGranted, refusedText) {
  return isGranted
    ? { value: 'Allowed', valueColor: colors.success }
    : { value: refusedText, valueColor: colors.accent };
}

export default function AlertSettings(rowProps) {
  const permissions = useAppState((state) => state.permissions);
  const { requestNotifications, requestExactAlarms, sendTestAlert } = useActions();
  const { hasExactAlarmSetting } = useServices().alertScheduler;

  return (
    <RowGroup>
      <AlertLeadRow {...rowProps} />
      <ListRow
        icon="notifications-outline"
        label="Notifications"
        {...getStatusProps(permissions?.notifications, 'Off: no alerts')}
        onPress={requestNotifications}
      />
      {hasExactAlarmSetting && (
        <ListRow
          icon="alarm-outline"
          label="Exact alarms"
          {...getStatusProps(permissions?.exactAlarms, 'Off: alerts may be late')}
          onPress={requestExactAlarms}
        />
      )}
      <ListRow icon="volume-high-outline" label="Send a test alert" onPress={sendTestAlert} />
    </RowGroup>
  );
}
