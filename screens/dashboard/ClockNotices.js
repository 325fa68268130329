import HintText from '../../components/HintText';
import Notice from '../../components/Notice';
import { useAppState } from '../../context/AppContext';
import { layout } from '../../styles/layout';
import { formatZoneNote } from '../../utils/format';

export default function ClockNotices() {
  const isClockBehind = useAppState((state) => state.isClockBehind);
  const zoneNote = useAppState(({ records, deviceTimeZone, now }) =>
    formatZoneNote(records.profile.timeZone, deviceTimeZone, now),
  );

  return (
    <>
      {isClockBehind && (
        <Notice
          icon="warning"
          text="Your phone’s clock is behind your last entry, so the countdowns have stopped. Correct the clock, or that entry in the Log."
        />
      )}
      {zoneNote && (
        <HintText variant="tag" style={layout.centeredText}>
          All times are {zoneNote}
        </HintText>
      )}
    </>
  );
}
