import type {StreamHandlers} from './eventStream';
import type {Schemas} from './types';

export type Board = Schemas['BoardSnapshot'];

const maxGiftCount = 100;

export interface BoardListener {
  onSnapshot?(): void;
  /** `gifts` are newest first. */
  onNewGifts?(gifts: Schemas['BoardGift'][]): void;
  onNotes?(notes: Schemas['BoardNotes']): void;
}

/** `onBoard` receives the whole board each time that the server confirms or changes it. */
export function createBoardHandlers(
  listener: BoardListener,
  onBoard: (board: Board) => void,
): StreamHandlers {
  let board: Board;

  function setBoard(currentBoard: Board) {
    board = currentBoard;
    onBoard(board);
  }

  return {
    snapshot(snapshot: Board) {
      setBoard(snapshot);
      listener.onSnapshot?.();
    },
    update(update: Schemas['BoardUpdate']) {
      const gifts = [...update.gifts, ...board.gifts].slice(0, maxGiftCount);
      setBoard({...board, ...update, gifts});
      listener.onNewGifts?.(update.gifts);
    },
    notes: (notes: Schemas['BoardNotes']) => listener.onNotes?.(notes),
    heartbeat: () => setBoard(board),
  };
}
