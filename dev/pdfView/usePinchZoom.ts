import { useEffect, type RefObject } from 'react';

const MAX_ZOOM = 4;
const WHEEL_DELTA_PER_DOUBLING = 200;

/** Scales the scroller's content by `factor`, keeping the point at the client position still. */
function zoomContent(
  scroller: HTMLElement,
  factor: number,
  clientX: number,
  clientY: number,
): void {
  const content = scroller.firstElementChild as HTMLElement;
  const before = content.getBoundingClientRect();
  const zoom = Math.min(MAX_ZOOM, Math.max(1, (before.width / scroller.clientWidth) * factor));
  content.style.width = `${zoom * 100}%`;
  const after = content.getBoundingClientRect();
  scroller.scrollBy(
    after.left + ((clientX - before.left) * after.width) / before.width - clientX,
    after.top + ((clientY - before.top) * after.height) / before.height - clientY,
  );
}

/** Zooms with two fingers, or with a trackpad pinch, which arrives as a wheel event with Ctrl. */
export function usePinchZoom(scrollerRef: RefObject<HTMLElement | null>): void {
  useEffect(() => {
    const scroller = scrollerRef.current!;
    const controller = new AbortController();
    const options = { passive: false, signal: controller.signal };
    let previousDistance = 0;

    function handleTouch(event: TouchEvent): void {
      const [first, second] = Array.from(event.touches);
      if (!first || !second) return;
      event.preventDefault();
      const distance = Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY);
      if (event.type === 'touchmove') {
        const centerX = (first.clientX + second.clientX) / 2;
        const centerY = (first.clientY + second.clientY) / 2;
        zoomContent(scroller, distance / previousDistance, centerX, centerY);
      }
      previousDistance = distance;
    }

    function handleWheel(event: WheelEvent): void {
      if (!event.ctrlKey) return;
      event.preventDefault();
      const factor = 2 ** (-event.deltaY / WHEEL_DELTA_PER_DOUBLING);
      zoomContent(scroller, factor, event.clientX, event.clientY);
    }

    scroller.addEventListener('touchstart', handleTouch, options);
    scroller.addEventListener('touchmove', handleTouch, options);
    scroller.addEventListener('wheel', handleWheel, options);
    return () => controller.abort();
  }, [scrollerRef]);
}
