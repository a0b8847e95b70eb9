import type {Schemas} from '../../api/types';
import type {Choice} from '../../components/overlays/ChoiceSheet';
import {i18n} from '../../locales/i18n';
import {joinDetails} from '../../utils/text';
import {formatTable} from '../Guests/guestLabels';
import {countFreeSeats, describeGroups, describeRoom, hasGroup} from './tableLabels';

/**
 * Lists the tables with room for a guest's party, those of their group first, then "No table",
 * then the tables that the party would overfill. A value is a table's id, or empty for no table.
 */
export function listMoveChoices(guest: Schemas['Guest'], tables: Schemas['Table'][]): Choice[] {
  const groupChoices: Choice[] = [];
  const otherChoices: Choice[] = [];
  const overfullChoices: Choice[] = [];
  for (const table of tables.filter(({label}) => label !== guest.tableLabel)) {
    const choice = {value: table.id, title: formatTable(table.label)};
    const missingCount = (guest.seatCount ?? 0) - countFreeSeats(table);
    const room =
      missingCount > 0 ? i18n.t('tables.move.short', {count: missingCount}) : describeRoom(table);
    const caption = joinDetails(room, describeGroups(table));
    if (missingCount > 0) {
      overfullChoices.push({...choice, caption, captionColor: 'warning'});
    } else {
      (hasGroup(table, guest.groupName) ? groupChoices : otherChoices).push({...choice, caption});
    }
  }
  const unseatChoices = guest.tableLabel ? [{value: '', title: i18n.t('tables.move.unseat')}] : [];
  return [...groupChoices, ...otherChoices, ...unseatChoices, ...overfullChoices];
}
