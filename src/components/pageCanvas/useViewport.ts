import { useMemo, useState } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point, Rect } from '../../utils/geometry';
import { getPanRanges, type ViewportLayout } from './viewportGeometry';

/** The page's live placement. Its methods are worklets, and none of them renders in React. */
export interface Viewport {
  layout: ViewportLayout;
  placement: DerivedValue<Rect>;
  getPlacement(): Rect;
  setPlacement(placement: Rect): void;
  animateTo(placement: Rect): void;
  startFling(velocity: Point): void;
  /** Publishes the live placement to React. */
  reportRest(): void;
}

const TIMING = { duration: 220 };

/** Returns the live viewport, and the placement at which it last came to rest. */
export function useViewport(layout: ViewportLayout, initialPlacement: Rect): [Viewport, Rect] {
  const [restingPlacement, setRestingPlacement] = useState(initialPlacement);
  const x = useSharedValue(restingPlacement.x);
  const y = useSharedValue(restingPlacement.y);
  const width = useSharedValue(restingPlacement.width);
  const { aspectRatio } = layout;
  const placement = useDerivedValue(() => ({
    x: x.get(),
    y: y.get(),
    width: width.get(),
    height: width.get() / aspectRatio,
  }));

  const viewport = useMemo((): Viewport => {
    // `placement` is a frame behind when the pinch and the pan both change it in one frame.
    function getPlacement(): Rect {
      'worklet';
      return {
        x: x.get(),
        y: y.get(),
        width: width.get(),
        height: width.get() / layout.aspectRatio,
      };
    }

    function reportRest(isFinished = true): void {
      'worklet';
      if (isFinished) scheduleOnRN(setRestingPlacement, getPlacement());
    }

    function setPlacement(target: Rect): void {
      'worklet';
      x.set(target.x);
      y.set(target.y);
      width.set(target.width);
    }

    function animateTo(target: Rect): void {
      'worklet';
      x.set(withTiming(target.x, TIMING));
      y.set(withTiming(target.y, TIMING));
      width.set(withTiming(target.width, TIMING));
      // Published at once, so that the sharp picture is ready when the animation ends.
      scheduleOnRN(setRestingPlacement, target);
    }

    function startFling(velocity: Point): void {
      'worklet';
      const ranges = getPanRanges(width.get(), layout);
      x.set(withDecay({ velocity: velocity.x, clamp: ranges.x }, reportRest));
      y.set(withDecay({ velocity: velocity.y, clamp: ranges.y }, reportRest));
    }

    return { layout, placement, getPlacement, setPlacement, animateTo, startFling, reportRest };
  }, [layout, placement, x, y, width]);

  return [viewport, restingPlacement];
}
