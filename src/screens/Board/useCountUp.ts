import {useEffect, useRef, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

const durationMs = 600;
const stepIntervalMs = 40;
const koboPerNaira = 100;

/** Returns an amount that moves to `targetKobo` in steps of whole naira. */
export function useCountUp(targetKobo: number): number {
  const isMotionReduced = useReducedMotion();
  const [displayedKobo, setDisplayedKobo] = useState(targetKobo);
  const latestKobo = useRef(targetKobo);

  useEffect(() => {
    const distanceNaira = (targetKobo - latestKobo.current) / koboPerNaira;
    const startTime = Date.now();
    const timer = setInterval(() => {
      const remainingRatio = Math.max(1 - (Date.now() - startTime) / durationMs, 0);
      const remainingNaira = Math.round(distanceNaira * remainingRatio ** 3);
      latestKobo.current = targetKobo - remainingNaira * koboPerNaira;
      setDisplayedKobo(latestKobo.current);
      if (remainingNaira === 0) {
        clearInterval(timer);
      }
    }, stepIntervalMs);
    return () => clearInterval(timer);
  }, [targetKobo]);

  return isMotionReduced ? targetKobo : displayedKobo;
}
