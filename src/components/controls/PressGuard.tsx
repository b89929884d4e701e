import {
  createContext,
  use,
  useLayoutEffect,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type NativeSyntheticEvent } from 'react-native';

import { requireValue } from '../../utils/requireValue';
import {
  DOUBLE_TAP_SLOP,
  DOUBLE_TAP_TIMEOUT_MS,
  PressFilter,
  type Point,
  type PressOrigin,
} from './PressFilter';

type PressEvent = NativeSyntheticEvent<object>;

const PressFilterContext = createContext<PressFilter | undefined>(undefined);

/** A press from a keyboard or a screen reader has no position, or reports (0, 0). */
function getPressOrigin(event: PressEvent): PressOrigin {
  const { pageX = 0, pageY = 0 }: { pageX?: number; pageY?: number } = event.nativeEvent;
  return pageX === 0 && pageY === 0 ? 'focus' : { x: pageX, y: pageY };
}

/** Covers the position of the last tap, because tabs, text fields and WebViews have no filter. */
function TouchBlocker({ filter }: { filter: PressFilter }): ReactNode {
  const state = useSyncExternalStore(filter.subscribe, filter.getState);
  const layerRef = useRef<View>(null);
  const [origin, setOrigin] = useState<Point>({ x: 0, y: 0 });
  const blockedPoint = state.blockedOrigin === 'focus' ? undefined : state.blockedOrigin;

  useLayoutEffect(() => {
    filter.markRendered();
    if (!state.blockedOrigin) return undefined;
    const timer = setTimeout(() => filter.clearBlockedOrigin(), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [filter, state]);

  function measureOrigin(): void {
    layerRef.current?.measure((_x, _y, _width, _height, x, y) => setOrigin({ x, y }));
  }

  return (
    <View ref={layerRef} onLayout={measureOrigin} style={[StyleSheet.absoluteFill, styles.layer]}>
      {blockedPoint && (
        <View
          collapsable={false}
          style={[
            styles.blocker,
            { left: blockedPoint.x - origin.x, top: blockedPoint.y - origin.y },
          ]}
        />
      )}
    </View>
  );
}

/** Makes the second tap of a double tap do nothing, whatever the first has put beneath it. */
export function PressGuard({ children }: { children: ReactNode }): ReactNode {
  const [filter] = useState(() => new PressFilter());
  return (
    <PressFilterContext value={filter}>
      {children}
      <TouchBlocker filter={filter} />
    </PressFilterContext>
  );
}

/**
 * Returns a handler that ignores a second tap, and any call while a promise that `onPress` has
 * returned is pending. `Touchable` applies it itself, so never pass the result to one.
 * A call without an event starts no double-tap timeout.
 */
export function useGuardedPress<Event extends PressEvent | undefined>(
  onPress: (event: Event) => unknown,
): (event: Event) => void {
  const filter = requireValue(use(PressFilterContext), 'PressFilterContext');
  const isPendingRef = useRef(false);
  return (event) => {
    if (isPendingRef.current || !filter.acceptPress(event && getPressOrigin(event))) return;
    const result = onPress(event);
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    void result.finally(() => (isPendingRef.current = false));
  };
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'box-none' },
  blocker: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_SLOP,
    height: 2 * DOUBLE_TAP_SLOP,
    margin: -DOUBLE_TAP_SLOP,
  },
});
