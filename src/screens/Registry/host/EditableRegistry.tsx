import {useNavigation} from '@react-navigation/native';
import BookHeart from 'lucide-react-native/icons/book-heart';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {getEntryName, type RegistryEntry} from '../../../api/registry';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {Card} from '../../../components/layout/Card';
import {Icon} from '../../../components/graphics/Icon';
import {ListRow} from '../../../components/lists/ListRow';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {FundCard} from '../FundCard';
import {ItemRow} from '../ItemRow';
import {RegistryList} from '../RegistryList';

interface EditableRegistryProps {
  eventId: string;
  registry: Schemas['Registry'];
  onEdit: (entry: RegistryEntry) => void;
}

export function EditableRegistry({eventId, registry, onEdit}: EditableRegistryProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const archivedFunds = registry.funds.filter(fund => fund.isArchived);
  const archivedItems = registry.items.filter(item => item.isArchived);
  const renderEditButton = (entry: RegistryEntry) => (
    <Button
      label={t('common.edit')}
      accessibilityLabel={t('registry.actionLabel', {
        action: t('common.edit'),
        name: getEntryName(entry),
      })}
      variant="outline"
      size="small"
      onPress={() => onEdit(entry)}
    />
  );

  return (
    <>
      <Card variant="brand" hasRows>
        <ListRow
          title={t('giftBook.title')}
          caption={t('giftBook.caption')}
          leading={<Icon icon={BookHeart} color="textBrand" />}
          hasChevron
          onPress={() => navigation.navigate('GiftBook', {eventId})}
        />
      </Card>
      <RegistryList
        funds={registry.funds.filter(fund => !fund.isArchived)}
        items={registry.items.filter(item => !item.isArchived)}
        fundButton={{label: t('common.edit'), icon: Pencil, variant: 'onDark'}}
        onPressFund={onEdit}
        renderItemAction={renderEditButton}
      />
      {archivedFunds.length + archivedItems.length > 0 && (
        <SectionHeader title={t('registry.archived')} />
      )}
      {archivedFunds.map(fund => (
        <FundCard key={fund.id} fund={fund} action={renderEditButton(fund)} />
      ))}
      {archivedItems.map((item, index) => (
        <ItemRow key={item.id} item={item} itemIndex={index} action={renderEditButton(item)} />
      ))}
    </>
  );
}
