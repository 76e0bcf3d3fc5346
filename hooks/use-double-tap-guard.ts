import { useRef } from 'react';
import { useServices } from './runtime-context';

const DOUBLE_TAP_MS = 350;

/**
 * Returns a function that runs its callback unless it ran just before. The first tap of a double
 * tap can move another control, such as Stop, under the finger.
 */
export function useDoubleTapGuard(): (callback: () => unknown) => void {
  const { clock } = useServices();
  const lastTapRef = useRef(-Infinity);
  return (callback) => {
    const now = clock.getNow();
    if (Math.abs(now - lastTapRef.current) < DOUBLE_TAP_MS) return;
    lastTapRef.current = now;
    callback();
  };
}
