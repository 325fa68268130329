import { useNavigation } from '@react-navigation/native';

import Notice from '../../components/Notice';

export default function FreshStartPrompt({ onDismiss }) {
  const navigation = useNavigation();
  return (
    <Notice
      icon="information-circle"
      text="Assumes you started fresh."
      actionLabel="Add earlier hours"
      onAction={() => navigation.navigate('WeekSoFar')}
      onDismiss={onDismiss}
    />
  );
}
