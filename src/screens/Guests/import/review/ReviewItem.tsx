import {memo} from 'react';
import {DuplicateCard} from './DuplicateCard';
import {ProblemCard} from './ProblemCard';
import {ReviewRow} from './ReviewRow';
import type {ImportRow, RowAction} from './rowActions';
import {getSectionName} from './sections';

interface ReviewItemProps {
  row: ImportRow;
  action?: RowAction;
  onChoose: (rows: ImportRow[], action: RowAction) => void;
  onEdit: (row: ImportRow) => void;
}

function ReviewItemContent({row, action, onChoose, onEdit}: ReviewItemProps) {
  const chooseAction = (chosenAction: RowAction) => onChoose([row], chosenAction);
  const editRow = () => onEdit(row);
  switch (getSectionName(row)) {
    case 'invalid':
      return <ProblemCard row={row} onEdit={editRow} />;
    case 'possibleDuplicate':
      return <DuplicateCard row={row} action={action} onChoose={chooseAction} />;
    default:
      return <ReviewRow row={row} action={action} onChoose={chooseAction} onEdit={editRow} />;
  }
}

/** Memoized, so that a tick renders only its own row. */
export const ReviewItem = memo(ReviewItemContent);
