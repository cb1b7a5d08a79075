import { useEffect, useEffectEvent, type RefObject } from 'react';

import { VIEWER_ZOOM } from '@/constants/limits';

import { clampZoom } from '../viewing';

const DOUBLE_TAP_ZOOM = 2;
const WHEEL_PIXELS_TO_DOUBLE = 200;

const spreadOf = ({ touches }: TouchEvent) =>
  Math.hypot(touches[0].clientX - touches[1].clientX, touches[0].clientY - touches[1].clientY);

/** Pinch, double tap, and the wheel with Ctrl, which is also how a trackpad reports a pinch. */
export function useZoomGestures(
  target: RefObject<HTMLElement | null>,
  zoom: number,
  onZoomChange: (zoom: number) => void,
): void {
  const currentZoom = useEffectEvent(() => zoom);
  const zoomTo = useEffectEvent((next: number) => onZoomChange(clampZoom(next)));

  useEffect(() => {
    const element = target.current;
    if (!element) return undefined;
    const controller = new AbortController();
    // React's own listeners are passive, and could not keep the browser from zooming the whole page.
    const options = { signal: controller.signal, passive: false };
    let zoomPerPixel = 0;

    const onTouchStart = (event: TouchEvent) => {
      if (event.touches.length === 2) zoomPerPixel = currentZoom() / spreadOf(event);
    };
    const onTouchMove = (event: TouchEvent) => {
      if (event.touches.length !== 2) return;
      if (event.cancelable) event.preventDefault();
      zoomTo(zoomPerPixel * spreadOf(event));
    };
    const onWheel = (event: WheelEvent) => {
      if (!event.ctrlKey) return;
      event.preventDefault();
      zoomTo(currentZoom() * 2 ** (-event.deltaY / WHEEL_PIXELS_TO_DOUBLE));
    };
    const onDoubleTap = () => zoomTo(currentZoom() > VIEWER_ZOOM.min ? VIEWER_ZOOM.min : DOUBLE_TAP_ZOOM);

    element.addEventListener('touchstart', onTouchStart, options);
    element.addEventListener('touchmove', onTouchMove, options);
    element.addEventListener('wheel', onWheel, options);
    element.addEventListener('dblclick', onDoubleTap, options);
    return () => controller.abort();
  }, [target]);
}
