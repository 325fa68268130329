import { useNavigation } from '@react-navigation/native';

import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import SectionTitle from '../../components/SectionTitle';
import { formatCompensationStatus } from '../../rules/log/itemText';
import { floorToMinutes } from '../../utils/duration';
import { capitalizeText, formatDateTime, formatDuration } from '../../utils/format';

const LISTED_REST_COUNT = 3;

export default function WeeklyRestDetails({ countdown, evaluation, timeZone }) {
  const navigation = useNavigation();
  const rests = evaluation.weeklyRests.slice(-LISTED_REST_COUNT).reverse();

  if (countdown.isAssumed) {
    return (
      <Notice
        icon="information-circle"
        text="No weekly rest is recorded, so this assumes one ended just before your first entry."
        actionLabel="Add weekly rest"
        onAction={() => navigation.navigate('WeekSoFar')}
      />
    );
  }
  return (
    <>
      {countdown.isBroughtForward && (
        <Notice
          icon="information-circle"
          text="This week has no weekly rest of its own yet, so one must start before the week ends."
        />
      )}
      <SectionTitle title="Recent weekly rests" />
      <RowGroup>
        {rests.map((rest) => (
          <ListRow
            key={rest.id}
            label={formatDateTime(rest.start, timeZone)}
            detail={[
              capitalizeText(rest.type.toLowerCase()),
              formatCompensationStatus(rest, timeZone),
            ]
              .filter(Boolean)
              .join(' · ')}
            value={formatDuration(floorToMinutes((rest.end ?? evaluation.now) - rest.start))}
          />
        ))}
      </RowGroup>
    </>
  );
}
