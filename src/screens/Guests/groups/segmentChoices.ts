import type {Schemas} from '../../../api/types';
import type {Choice} from '../../../components/overlays/ChoiceSheet';
import {i18n} from '../../../locales/i18n';
import {joinDetails} from '../../../utils/text';
import {describeGroups, describeOccupancy} from '../../Tables/tableLabels';
import {formatTable, toPluralValues} from '../guestLabels';

export function convertGroupToChoice(group: Schemas['GuestGroup']): Choice {
  const caption = joinDetails(
    i18n.t('guests.groups.guestCount', toPluralValues(group.guestCount)),
    i18n.t('guests.groups.seatCount', toPluralValues(group.seatCount)),
  );
  return {value: group.name, title: group.name, caption};
}

export function convertTableToChoice(table: Schemas['Table']): Choice {
  const caption = joinDetails(describeOccupancy(table), describeGroups(table));
  return {value: table.label, title: formatTable(table.label), caption};
}
