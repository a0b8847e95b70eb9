import {useEffect, useMemo, useReducer} from 'react';
import type {BoardListener} from '../../api/boardStream';
import type {Schemas} from '../../api/types';

type Gift = Schemas['BoardGift'];

const minArrivalDurationMs = 2400;

/** The largest gift of a period, and the number of the others. */
export interface Arrival {
  gift: Gift;
  otherCount: number;
}

interface ArrivalState {
  current?: Arrival;
  next?: Arrival;
  /** Whether `current` has been shown for less than minArrivalDurationMs. */
  isHeld?: boolean;
}

type ArrivalAction = {type: 'add'; gifts: Gift[]} | {type: 'release'} | {type: 'reset'};

/** Picks the gift to celebrate. A burst is merged into one arrival, so there is never a backlog. */
export function useArrival(): {arrival?: Arrival; listener: BoardListener} {
  const [{current}, dispatch] = useReducer(reduceArrivals, {});

  useEffect(() => {
    const timer = setTimeout(() => dispatch({type: 'release'}), minArrivalDurationMs);
    return () => clearTimeout(timer);
  }, [current]);

  const listener = useMemo<BoardListener>(
    () => ({
      onNewGifts: gifts => dispatch({type: 'add', gifts}),
      // An arrival may hold a gift that the host has just hidden.
      onSnapshot: () => dispatch({type: 'reset'}),
    }),
    [],
  );
  return {arrival: current, listener};
}

/** The card shows the gift of `arrival`, or else the newest. The feed shows the others. */
export function splitGifts(gifts: Gift[], arrival?: Arrival) {
  const latestGift = arrival?.gift ?? gifts[0];
  return {latestGift, feedGifts: gifts.filter(gift => gift.id !== latestGift?.id)};
}

function reduceArrivals(state: ArrivalState, action: ArrivalAction): ArrivalState {
  switch (action.type) {
    case 'add': {
      const next = action.gifts.reduceRight(mergeGift, state.next);
      return state.isHeld ? {...state, next} : {current: next, isHeld: true};
    }
    case 'release':
      return state.next ? {current: state.next, isHeld: true} : {current: state.current};
    case 'reset':
      return {};
  }
}

function mergeGift(arrival: Arrival | undefined, gift: Gift): Arrival {
  if (!arrival) {
    return {gift, otherCount: 0};
  }
  const isSmaller = (gift.amountKobo ?? 0) < (arrival.gift.amountKobo ?? 0);
  return {gift: isSmaller ? arrival.gift : gift, otherCount: arrival.otherCount + 1};
}
