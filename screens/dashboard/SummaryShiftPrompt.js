import { useNavigation } from '@react-navigation/native';

import Notice from '../../components/Notice';
import { formatDate } from '../../utils/format';

export default function SummaryShiftPrompt({ prompt: { date }, onDismiss }) {
  const navigation = useNavigation();
  return (
    <Notice
      icon="help-circle"
      text={`Your shift from ${formatDate(date)} is still counting. Is it over?`}
      actionLabel="Add its end"
      onAction={() => navigation.navigate('WeekSoFar', { date })}
      onDismiss={onDismiss}
    />
  );
}
