import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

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

/** A long press grabs the nearest entry edge and zooms in on it. A plain swipe still scrolls. */
export default function DraggableDayStrip({ day, now }) {
  const { moveBoundary } = useActions();
  const [width, setWidth] = useState(0);
  const [drag, setDrag] = useState(null);
  const grabbedEdge = useSharedValue(null);
  const getX = (instant) => getStripFraction(instant, day) * width;

  function grabEdge({ x }) {
    const edge = findMinBy(listDragEdges(day, now), ({ at }) => Math.abs(getX(at) - x));
    if (!edge || Math.abs(getX(edge.at) - x) > MIN_TOUCH_SIZE) return;

    // The edge keeps its position on screen while the scale changes around it.
    const msPerPoint = MINUTE_MS / ZOOMED_POINTS_PER_MINUTE;
    const start = edge.at - getX(edge.at) * msPerPoint;
    grabbedEdge.set({ ...edge, touchX: x });
    setDrag({
      edgeAt: edge.at,
      instant: edge.at,
      interval: { start, end: start + width * msPerPoint },
    });
  }

  function getTargetInstant(x) {
    const edge = grabbedEdge.get();
    return getDraggedInstant(edge, Math.round((x - edge.touchX) / ZOOMED_POINTS_PER_MINUTE));
  }

  function dragEdge({ x }) {
    if (!grabbedEdge.get()) return;
    const instant = getTargetInstant(x);
    setDrag((current) => (current.instant === instant ? current : { ...current, instant }));
  }

  function releaseEdge({ x }, isCompleted) {
    const edge = grabbedEdge.get();
    if (edge && isCompleted && getTargetInstant(x) !== edge.at)
      moveBoundary(edge.at, getTargetInstant(x));
    grabbedEdge.set(null);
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
        {drag && <ZoomedStrip items={day.items} width={width} {...drag} />}
      </View>
    </GestureDetector>
  );
}
