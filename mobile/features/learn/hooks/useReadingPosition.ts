import { type RefObject, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import type { LessonSummary } from '@/features/content';
import { useCommit } from '@/hooks/useCommit';
import { getTimestamp } from '@/lib/dates';
import { putRecord, useRecord } from '@/store';

import { readingPositionCollection } from '../schema';

const SAVE_DEBOUNCE_MS = 400;

/** Returns scroll view props that restore the position in `lesson` once, then keep it saved. */
export function useReadingPosition({
  id,
  courseId,
}: LessonSummary): ScrollViewProps & { ref: RefObject<ScrollView | null> } {
  const commit = useCommit();
  const savedFraction = useRecord(readingPositionCollection, id)?.scrollFraction ?? 0;
  const scrollViewRef = useRef<ScrollView>(null);
  const isRestoredRef = useRef(false);
  const saveTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  return {
    ref: scrollViewRef,
    scrollEventThrottle: 100,
    onContentSizeChange(_width, height) {
      if (isRestoredRef.current || height === 0) return;
      isRestoredRef.current = true;
      scrollViewRef.current?.scrollTo({ y: savedFraction * height, animated: false });
    },
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      // A lesson that was read to its end opens at the top next time.
      const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
      const scrollFraction = isAtEnd ? 0 : contentOffset.y / contentSize.height;
      // The timeout outlives the screen, so leaving right after a scroll still saves it.
      clearTimeout(saveTimeoutRef.current);
      saveTimeoutRef.current = setTimeout(() => {
        void commit(
          putRecord(readingPositionCollection, {
            id,
            courseId,
            scrollFraction,
            updatedAt: getTimestamp(),
          }),
        );
      }, SAVE_DEBOUNCE_MS);
    },
  };
}
