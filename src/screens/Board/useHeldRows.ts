import {useEffect, useRef, useState} from 'react';
import type {Board} from '../../api/boardStream';
import type {Schemas} from '../../api/types';
import {splitGifts, type GiftHighlight} from './useGiftHighlight';

const idleTimeoutMs = 6000;
/** A tap this soon after the rows moved may have been aimed at the previous row. */
const reactionTimeMs = 1000;

interface BoardContent {
  board: Board;
  highlight?: GiftHighlight;
}

/**
 * Returns the rows of `live`. They keep their order while the list is scrolled down and for
 * idleTimeoutMs after a touch. A held gift still shows its current name and message.
 */
export function useHeldRows(live: BoardContent) {
  const [held, setHeld] = useState<BoardContent>();
  const [isScrolled, setIsScrolled] = useState(false);
  const [touchCount, setTouchCount] = useState(0);

  useEffect(() => {
    if (held && !isScrolled) {
      const timer = setTimeout(() => setHeld(undefined), idleTimeoutMs);
      return () => clearTimeout(timer);
    }
    return undefined;
  }, [held, isScrolled, touchCount]);

  const {board, highlight} = held ?? live;
  const {latestGift, feedGifts} = splitGifts(board.gifts, highlight);
  const liveGifts = new Map(live.board.gifts.map(gift => [gift.id, gift]));
  const toLiveGift = (gift: Schemas['BoardGift']) => liveGifts.get(gift.id) ?? gift;
  const newGiftCount = Math.max(live.board.giftCount - board.giftCount, 0);

  function holdRows() {
    // An empty list has no row that could move.
    if (!held && latestGift) {
      setHeld(live);
    }
  }

  return {
    highlight,
    latestGift: latestGift && toLiveGift(latestGift),
    feedGifts: feedGifts.map(toLiveGift),
    leaderboard: newGiftCount > 0 ? keepLeaderOrder(board, live.board) : live.board.leaderboard,
    newGiftCount,
    releaseRows: () => setHeld(undefined),
    recordTouch() {
      holdRows();
      setTouchCount(count => count + 1);
    },
    recordScroll(offset: number) {
      setIsScrolled(offset > 0);
      if (offset > 0) {
        holdRows();
      }
    },
  };
}

/** Returns the entries of `live` that `held` has, in the order of `held`. */
function keepLeaderOrder(held: Board, {leaderboard}: Board) {
  return (
    leaderboard &&
    (held.leaderboard ?? leaderboard).flatMap(({displayName}) =>
      leaderboard.filter(entry => entry.displayName === displayName),
    )
  );
}

/** Returns a function that reports whether a row took another's position within reactionTimeMs. */
export function useRecentMove(listName: string, rowKeys: string[]): () => boolean {
  const previous = useRef({listName, rowKeys});
  const movedAt = useRef(0);

  useEffect(() => {
    const hasMoved = previous.current.rowKeys.some((key, index) => key !== rowKeys[index]);
    if (hasMoved && previous.current.listName === listName) {
      movedAt.current = Date.now();
    }
    previous.current = {listName, rowKeys};
  });

  return () => Date.now() - movedAt.current < reactionTimeMs;
}
