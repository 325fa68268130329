import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

import { spacing } from '../../styles/layout';

// Leaves the focused field's label and card heading visible above it.
const FOCUSED_FIELD_MARGIN = 76;

/** Keeps the expanded day, and the focused field once the keyboard is up, at the top of the sheet. */
export function useSheetScrolling(expandedDate) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const cardOffsets = useRef({});

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_, y) =>
        scrollRef.current.scrollTo({ y: Math.max(0, y - FOCUSED_FIELD_MARGIN) }),
      ),
    );
    return () => subscription.remove();
  }, []);

  /** A null `date` refers to the weekly rest, which is the first card. */
  const scrollToCard = (date) => scrollRef.current.scrollTo({ y: cardOffsets.current[date] ?? 0 });

  function recordCardOffset(date, { nativeEvent }) {
    cardOffsets.current[date] = nativeEvent.layout.y - spacing.sm;
    if (date === expandedDate) scrollToCard(date);
  }

  return { scrollRef, contentRef, scrollToCard, recordCardOffset };
}
