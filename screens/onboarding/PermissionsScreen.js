import Screen from '../../components/Screen';
import PermissionsButton from './PermissionsButton';
import PermissionsStep from './PermissionsStep';

/** The permission step on its own, shown after a restore on a new phone. */
export default function PermissionsScreen({ navigation }) {
  return (
    <Screen title="Alerts" footer={<PermissionsButton onPress={navigation.goBack} />}>
      <PermissionsStep />
    </Screen>
  );
}
