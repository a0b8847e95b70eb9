import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isFund, useRegistry, type RegistryEntry} from '../../../api/registry';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import type {ScreenProps} from '../../../navigation/types';
import {RegistryFrame} from '../RegistryFrame';
import {EditableRegistry} from './EditableRegistry';
import {FundSheet} from './FundSheet';
import {ItemSheet} from './ItemSheet';
import {RemoveEntryDialog} from './RemoveEntryDialog';

type OpenOverlay =
  | {name: 'fund'; fund?: Schemas['Fund']}
  | {name: 'item'; item?: Schemas['RegistryItem']}
  | {name: 'remove'; entry: RegistryEntry};

export function RegistryScreen({route}: ScreenProps<'Registry'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const registryQuery = useRegistry(eventId);
  const [openOverlay, setOpenOverlay] = useState<OpenOverlay>();
  const closeOverlay = () => setOpenOverlay(undefined);
  const confirmRemoval = (entry: RegistryEntry) => setOpenOverlay({name: 'remove', entry});
  const editEntry = (entry: RegistryEntry) =>
    setOpenOverlay(isFund(entry) ? {name: 'fund', fund: entry} : {name: 'item', item: entry});

  const footer = (
    <ButtonRow>
      <Button
        label={t('registry.item.add')}
        icon={Plus}
        variant="outline"
        requiresNetwork
        onPress={() => setOpenOverlay({name: 'item'})}
      />
      <Button
        label={t('registry.fund.add')}
        icon={Plus}
        requiresNetwork
        onPress={() => setOpenOverlay({name: 'fund'})}
      />
    </ButtonRow>
  );

  return (
    <>
      <RegistryFrame query={registryQuery} audience="host" footer={footer}>
        {registry => <EditableRegistry eventId={eventId} registry={registry} onEdit={editEntry} />}
      </RegistryFrame>
      {openOverlay?.name === 'fund' && (
        <FundSheet
          eventId={eventId}
          fund={openOverlay.fund}
          onRemove={confirmRemoval}
          onClose={closeOverlay}
        />
      )}
      {openOverlay?.name === 'item' && (
        <ItemSheet
          eventId={eventId}
          item={openOverlay.item}
          onRemove={confirmRemoval}
          onClose={closeOverlay}
        />
      )}
      {openOverlay?.name === 'remove' && (
        <RemoveEntryDialog entry={openOverlay.entry} onClose={closeOverlay} />
      )}
    </>
  );
}
