import { useProfile } from '../context/AppContext';
import { listHourMarks } from '../rules/log/stripGeometry';
import ActivityStrip from './ActivityStrip';

const HOURS_PER_LABEL = 6;

export default function DayStrip({ day, markerInstants }) {
  const { timeZone } = useProfile();
  const marks = listHourMarks(day, timeZone).filter(({ hour }) => hour % HOURS_PER_LABEL === 0);
  return (
    <ActivityStrip items={day.items} interval={day} marks={marks} markerInstants={markerInstants} />
  );
}
