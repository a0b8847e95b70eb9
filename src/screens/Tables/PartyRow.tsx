import type {Schemas} from '../../api/types';
import {Button, type ButtonProps} from '../../components/buttons/Button';
import {Avatar} from '../../components/graphics/Avatar';
import {ListRow} from '../../components/lists/ListRow';
import {describeParty} from './tableLabels';

export function PartyRow({guest, action}: {guest: Schemas['Guest']; action: ButtonProps}) {
  return (
    <ListRow
      title={guest.name}
      caption={describeParty(guest)}
      avatar={<Avatar name={guest.name} />}
      action={<Button variant="outline" size="small" requiresNetwork {...action} />}
    />
  );
}
