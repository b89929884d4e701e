import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { PageThumbnail } from '../../pdf/renderer';
import { usePalette } from '../../theme/PaletteProvider';
import type { Point, Rect } from '../../utils/geometry';
import { createMoveHandlers, getActionProps } from './accessibleActions';
import { findNearestBox, getCenter } from './boxGeometry';
import { DraggableBox, FixedBox } from './boxViews';
import type { CanvasHandle, CanvasProps } from './canvasProps';
import { CornerOverlay } from './CornerOverlay';
import { DetailImage } from './DetailImage';
import { Magnifier } from './Magnifier';
import { ScaledLayer } from './ScaledLayer';
import { SelectionFrame } from './SelectionFrame';
import { MIN_DRAG_DISTANCE, useDragGesture } from './useDragGesture';
import { useViewport } from './useViewport';
import {
  focusPlacement,
  getFitPlacement,
  getFullWidthPlacement,
  getVisibleRect,
  movePlacement,
  toPagePoint,
  zoomPlacement,
  type ViewportLayout,
} from './viewportGeometry';

interface CanvasSurfaceProps extends CanvasProps {
  ref: Ref<CanvasHandle>;
  image: PageThumbnail;
  layout: ViewportLayout;
  /** For a window in which the whole page would be too small to read. */
  startsAtFullWidth: boolean;
}

// With this, a check box that is 12 units wide on the screen has the minimum target size.
const TAP_REACH = 16;

/** The loaded page with its boxes, and the gestures on them. */
export function CanvasSurface({
  ref,
  image,
  layout,
  startsAtFullWidth,
  ...props
}: CanvasSurfaceProps): ReactNode {
  const { picture, boxes = [], corners, focusRect, onBoxPress, onBoxChange, onPagePress } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const selectedBox = boxes.find(({ id }) => id === props.selectedBoxId);
  const [viewport, restingPlacement] = useViewport(
    layout,
    startsAtFullWidth ? getFullWidthPlacement(layout, selectedBox?.rect) : getFitPlacement(layout),
  );
  const { placement, getPlacement, setPlacement, animateTo, reportRest } = viewport;
  const [dragGesture, preview] = useDragGesture(props, viewport);
  const visibleRect = getVisibleRect(restingPlacement, layout);
  // A form has hundreds of fixed boxes, which are memoised on these two props.
  const { width, height } = restingPlacement;
  const pageSize = useMemo(() => ({ width, height }), [width, height]);
  const onBoxPressRef = useRef(onBoxPress);
  useEffect(() => {
    onBoxPressRef.current = onBoxPress;
  });
  const pressBox = useCallback((id: string) => onBoxPressRef.current?.(id), []);
  const fixedBoxes = boxes.filter((box) => !box.resizeMode);
  const draggableBoxes = boxes.filter((box) => box.resizeMode);

  function zoomBy(factor: number): void {
    const center = { x: layout.width / 2, y: layout.height / 2 };
    animateTo(zoomPlacement(restingPlacement, factor, center, layout));
  }

  function handleTap(point: Point, livePlacement: Rect): void {
    const box = findNearestBox([...fixedBoxes, ...draggableBoxes], point, livePlacement, TAP_REACH);
    if (box && onBoxPress) onBoxPress(box.id);
    else onPagePress?.(point);
  }

  const adjustPlacement = useEffectEvent(() => {
    if (focusRect) animateTo(focusPlacement(restingPlacement, focusRect, layout));
    else zoomBy(1);
  });
  const focusKey = JSON.stringify(focusRect);
  useEffect(() => adjustPlacement(), [focusKey, layout]);
  useImperativeHandle(ref, () => ({ zoomBy, getVisibleRect: () => visibleRect }));

  const pinchGesture = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      setPlacement(zoomPlacement(getPlacement(), scaleChange, { x: focalX, y: focalY }, layout));
    })
    .onEnd(() => reportRest());
  const tapGesture = Gesture.Tap()
    .maxDistance(MIN_DRAG_DISTANCE)
    .onStart(({ x, y }) => {
      scheduleOnRN(handleTap, toPagePoint({ x, y }, getPlacement()), getPlacement());
    });
  const pageHandlers = {
    activate: () => onPagePress?.(getCenter(visibleRect)),
    // The view moves, so the page goes the other way.
    ...createMoveHandlers(-layout.width / 2, (offset) =>
      animateTo(movePlacement(restingPlacement, offset, layout)),
    ),
  };

  return (
    <GestureDetector
      gesture={Gesture.Race(Gesture.Simultaneous(dragGesture, pinchGesture), tapGesture)}
    >
      <View collapsable={false} style={styles.surface}>
        <ScaledLayer frame={placement} size={pageSize} style={{ backgroundColor: palette.paper }}>
          <View
            {...getActionProps(pageHandlers, t)}
            role="img"
            aria-label={picture.label}
            style={StyleSheet.absoluteFill}
          >
            <View aria-hidden style={styles.images}>
              <Image
                source={{ uri: image.uri }}
                fadeDuration={0}
                resizeMode="stretch"
                style={StyleSheet.absoluteFill}
              />
              <DetailImage
                picture={picture}
                baseWidthPixels={image.widthPixels}
                pageSize={pageSize}
                visibleRect={visibleRect}
              />
            </View>
          </View>
          {fixedBoxes.map((box) => (
            <FixedBox key={box.id} box={box} pageSize={pageSize} onBoxPress={pressBox} />
          ))}
        </ScaledLayer>
        {draggableBoxes.map((box) => (
          <DraggableBox
            key={box.id}
            box={box}
            pageSize={pageSize}
            placement={placement}
            preview={preview}
            onBoxPress={onBoxPress}
            onBoxChange={onBoxChange}
          />
        ))}
        <SelectionFrame selectedBox={selectedBox} placement={placement} preview={preview} />
        {corners && <CornerOverlay corners={corners} viewport={viewport} preview={preview} />}
        {corners && (
          <Magnifier
            imageUri={image.uri}
            pageSize={pageSize}
            preview={preview}
            viewport={viewport}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
  images: { flex: 1, pointerEvents: 'none' },
});
