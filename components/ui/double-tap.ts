// A double tap is one tap. Its second half would land on whatever the first has put under the finger.

/** Taps 400 ms apart always count. */
const DOUBLE_TAP_MS = 380;
/** Half a touch target, so that a quick tap on the next control counts. */
const DOUBLE_TAP_DISTANCE = 24;

export interface TapEvent {
  timeStamp: number;
  nativeEvent: { pageX?: number; pageY?: number; timestamp?: number };
}

interface Tap {
  x: number;
  y: number;
  time: number;
}

let last: (Tap & { repeating: unknown }) | null = null;

/** Null for a key or a screen reader, which have no place on the screen. */
function tapOf(event?: TapEvent): Tap | null {
  if (!event?.nativeEvent.pageX) return null;
  const { pageX, pageY = 0, timestamp } = event.nativeEvent;
  // The touch's own time: on a busy phone its handler may run much later.
  return { x: pageX, y: pageY, time: timestamp ?? event.timeStamp };
}

export function isSecondHalf(event?: TapEvent): boolean {
  const tap = tapOf(event);
  if (tap === null || last === null) return false;
  return (
    Math.abs(tap.time - last.time) < DOUBLE_TAP_MS &&
    Math.hypot(tap.x - last.x, tap.y - last.y) < DOUBLE_TAP_DISTANCE
  );
}

/** Says whether the tap counts. A control that is meant to be tapped quickly passes its identity as `repeating`. */
export function acceptTap(event?: TapEvent, repeating?: unknown): boolean {
  if (isSecondHalf(event) && (repeating === undefined || repeating !== last?.repeating)) return false;
  const tap = tapOf(event);
  last = tap && { ...tap, repeating };
  return true;
}
