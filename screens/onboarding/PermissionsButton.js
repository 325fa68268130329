import Button from '../../components/Button';
import { useAppState } from '../../context/AppContext';

/** Leaves the permission step. It is the main action only once nothing is left to allow. */
export default function PermissionsButton({ onPress }) {
  const isComplete = useAppState(
    ({ permissions }) => permissions?.notifications && permissions.exactAlarms,
  );
  return (
    <Button
      variant={isComplete ? 'primary' : 'outline'}
      label={isComplete ? 'Continue' : 'Skip for now'}
      onPress={onPress}
    />
  );
}
