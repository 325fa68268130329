import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import DayStrip from '../../components/DayStrip';
import { MINUTE_MS } from '../../constants/time';
import { useActions } from '../../context/AppContext';
import { getDraggedInstant, listDragEdges } from '../../rules/edits/dragEdges';
import { getStripFraction } from '../../rules/log/stripGeometry';
import { MIN_TOUCH_SIZE } from '../../styles/layout';
import { findMinBy } from '../../utils/array';
import ZoomedStrip from './ZoomedStrip';

const LONG_PRESS_MS = 350;
const ZOOMED_POINTS_PER_MINUTE = 3;

function getTargetInstant({ edge, touchX }, x) {
  return getDraggedInstant(edge, Math.round((x - touchX) / ZOOMED_POINTS_PER_MINUTE));
}

/** A long press grabs the nearest entry edge and zooms in on it. A plain swipe still scrolls. */
export default function DraggableDayStrip({ day, now }) {
  const { moveBoundary } = useActions();
  const [width, setWidth] = useState(0);
  const [drag, setDrag] = useState(null);
  const getX = (instant) => getStripFraction(instant, day) * width;

  function grabEdge({ x }) {
    const edge = findMinBy(listDragEdges(day, now), ({ at }) => Math.abs(getX(at) - x));
    if (!edge || Math.abs(getX(edge.at) - x) > MIN_TOUCH_SIZE) return;

    // The edge keeps its position on screen while the scale changes around it.
    const msPerPoint = MINUTE_MS / ZOOMED_POINTS_PER_MINUTE;
    const start = edge.at - getX(edge.at) * msPerPoint;
    const interval = { start, end: start + width * msPerPoint };
    setDrag({ edge, touchX: x, instant: edge.at, interval });
  }

  function dragEdge({ x }) {
    const instant = drag && getTargetInstant(drag, x);
    if (drag && instant !== drag.instant) setDrag({ ...drag, instant });
  }

  function releaseEdge({ x }, isCompleted) {
    const instant = drag && getTargetInstant(drag, x);
    if (drag && isCompleted && instant !== drag.edge.at) moveBoundary(drag.edge.at, instant);
    setDrag(null);
  }

  const gesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .runOnJS(true)
    .onStart(grabEdge)
    .onUpdate(dragEdge)
    .onEnd(releaseEdge);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        testID={`strip-${day.date}`}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <DayStrip day={day} markerInstants={drag ? [] : [now]} />
        {drag && (
          <ZoomedStrip
            items={day.items}
            width={width}
            interval={drag.interval}
            edgeAt={drag.edge.at}
            instant={drag.instant}
          />
        )}
      </View>
    </GestureDetector>
  );
}
