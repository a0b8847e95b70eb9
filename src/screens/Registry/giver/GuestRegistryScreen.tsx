import Check from 'lucide-react-native/icons/check';
import Gift from 'lucide-react-native/icons/gift';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import {useTranslation} from 'react-i18next';
import {usePublicRegistry} from '../../../api/registry';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {StatusChip} from '../../../components/indicators/StatusChip';
import type {ScreenProps} from '../../../navigation/types';
import {RegistryFrame} from '../RegistryFrame';
import {RegistryList} from '../RegistryList';

export function GuestRegistryScreen({route, navigation}: ScreenProps<'GuestRegistry'>) {
  const {publicSlug} = route.params;
  const {t} = useTranslation();
  const registryQuery = usePublicRegistry(publicSlug);
  const buttonState = {requiresNetwork: true, isDisabled: !registryQuery.data?.isOpen};

  function renderItemAction(item: Schemas['RegistryItem']) {
    if (item.maxOrderQuantity === 0) {
      return <StatusChip tone="success" icon={Check} label={t('registry.item.gifted')} />;
    }
    return (
      <Button
        label={t('registry.item.buy')}
        accessibilityLabel={t('registry.actionLabel', {
          action: t('registry.item.buy'),
          name: item.name,
        })}
        icon={Gift}
        variant="outline"
        size="small"
        {...buttonState}
        onPress={() => navigation.navigate('BuyItem', {...route.params, itemId: item.id})}
      />
    );
  }

  return (
    <RegistryFrame query={registryQuery} audience="guest">
      {({funds, items}) => (
        <RegistryList
          funds={funds}
          items={items}
          fundButton={{label: t('registry.fund.contribute'), icon: HandHeart, ...buttonState}}
          onPressFund={fund =>
            navigation.navigate('Contribute', {...route.params, fundId: fund.id})
          }
          renderItemAction={renderItemAction}
        />
      )}
    </RegistryFrame>
  );
}
