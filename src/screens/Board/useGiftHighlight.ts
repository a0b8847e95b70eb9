import {useEffect, useMemo, useReducer} from 'react';
import type {BoardListener} from '../../api/boardStream';
import type {Schemas} from '../../api/types';

type Gift = Schemas['BoardGift'];

const minHighlightDurationMs = 2400;

/** The largest gift of a period, and the number of the others. */
export interface GiftHighlight {
  gift: Gift;
  otherCount: number;
}

interface HighlightState {
  current?: GiftHighlight;
  next?: GiftHighlight;
  /** Whether `current` has been shown for less than minHighlightDurationMs. */
  isHeld?: boolean;
}

type HighlightAction = {type: 'add'; gifts: Gift[]} | {type: 'release'} | {type: 'reset'};

/** Picks the gift to celebrate. A burst is merged into one highlight, so there is never a backlog. */
export function useGiftHighlight(): {highlight?: GiftHighlight; listener: BoardListener} {
  const [{current}, dispatch] = useReducer(reduceHighlights, {});

  useEffect(() => {
    const timer = setTimeout(() => dispatch({type: 'release'}), minHighlightDurationMs);
    return () => clearTimeout(timer);
  }, [current]);

  const listener = useMemo<BoardListener>(
    () => ({
      onNewGifts: gifts => dispatch({type: 'add', gifts}),
      // A highlight may hold a gift that the host has just hidden.
      onSnapshot: () => dispatch({type: 'reset'}),
    }),
    [],
  );
  return {highlight: current, listener};
}

/** The card shows the gift of `highlight`, or else the newest. The feed shows the others. */
export function splitGifts(gifts: Gift[], highlight?: GiftHighlight) {
  const latestGift = highlight?.gift ?? gifts[0];
  return {latestGift, feedGifts: gifts.filter(gift => gift.id !== latestGift?.id)};
}

function reduceHighlights(state: HighlightState, action: HighlightAction): HighlightState {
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

function mergeGift(highlight: GiftHighlight | undefined, gift: Gift): GiftHighlight {
  if (!highlight) {
    return {gift, otherCount: 0};
  }
  const isSmaller = (gift.amountKobo ?? 0) < (highlight.gift.amountKobo ?? 0);
  return {gift: isSmaller ? highlight.gift : gift, otherCount: highlight.otherCount + 1};
}
