import type {Schemas} from '../../api/types';
import {AddTablesSheet} from './AddTablesSheet';
import {EditTableSheet} from './EditTableSheet';
import {MovePartySheet} from './MovePartySheet';
import {PrintListSheet} from './PrintListSheet';
import {TableDetailsSheet} from './TableDetailsSheet';
import {RemoveTableDialog, UndoSeatingDialog} from './TableDialogs';

/** The sheet or dialog that is open above the tables. */
export type TableOverlay =
  | {name: 'add'; missingSeatCount: number}
  | {name: 'print'}
  | {name: 'details' | 'edit' | 'remove'; table: Schemas['Table']}
  | {name: 'move'; guest: Schemas['Guest']}
  | {name: 'undo'; runId: string};

interface TableOverlaysProps {
  eventId: string;
  plan: Schemas['SeatingPlan'];
  overlay: TableOverlay;
  onChange: (overlay: TableOverlay | undefined) => void;
}

export function TableOverlays({eventId, plan, overlay, onChange}: TableOverlaysProps) {
  const onClose = () => onChange(undefined);
  const props = {eventId, onClose};

  switch (overlay.name) {
    case 'add':
      return <AddTablesSheet {...props} plan={plan} missingSeatCount={overlay.missingSeatCount} />;
    case 'print':
      return <PrintListSheet {...props} />;
    case 'details': {
      const table = plan.tables.find(({id}) => id === overlay.table.id) ?? overlay.table;
      return (
        <TableDetailsSheet
          {...props}
          table={table}
          onEdit={() => onChange({name: 'edit', table})}
          onMove={guest => onChange({name: 'move', guest})}
        />
      );
    }
    case 'edit':
      return (
        <EditTableSheet
          {...props}
          table={overlay.table}
          onRemove={() => onChange({name: 'remove', table: overlay.table})}
        />
      );
    case 'remove':
      return <RemoveTableDialog {...props} table={overlay.table} />;
    case 'move':
      return <MovePartySheet guest={overlay.guest} onClose={onClose} />;
    case 'undo':
      return <UndoSeatingDialog {...props} runId={overlay.runId} />;
  }
}
