import { useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withDelay, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SLIDE_DURATION_MS } from './SlideIn';

interface SheetDismissal {
  offset: SharedValue<number>;
  dragGesture: PanGesture;
  slideAway(): void;
}

const TIMING = { duration: SLIDE_DURATION_MS };
const MIN_DRAG_DISTANCE = 8;
const MIN_DISMISSAL_DISTANCE = 100;
/** A flick counts for the distance that it would cover in this time. */
const FLICK_SECONDS = 0.15;
const REOPEN_DELAY_MS = 600;

/** Lets a sheet follow the finger, and calls `onClose` once it has slid out of view. */
export function useSheetDismissal(onClose: () => void): SheetDismissal {
  const { height } = useWindowDimensions();
  const offset = useSharedValue(0);

  function finishClosing(): void {
    onClose();
    // The owner may keep the sheet open, as it does during an export.
    offset.set(withDelay(REOPEN_DELAY_MS, withTiming(0, TIMING)));
  }

  function slideAway(): void {
    offset.set(
      withTiming(height, TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(finishClosing);
      }),
    );
  }

  const dragGesture = Gesture.Pan()
    .activeOffsetY(MIN_DRAG_DISTANCE)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isSuccess) => {
      const distance = translationY + velocityY * FLICK_SECONDS;
      if (isSuccess && distance > MIN_DISMISSAL_DISTANCE) scheduleOnRN(slideAway);
      else offset.set(withTiming(0, TIMING));
    });

  return { offset, dragGesture, slideAway };
}
