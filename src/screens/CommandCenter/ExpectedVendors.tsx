import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {DividedRows} from '../../components/layout/Divider';
import {IconBadge} from '../../components/graphics/IconBadge';
import {ListRow} from '../../components/lists/ListRow';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {joinDetails} from '../../utils/text';
import {getCategoryIcon} from '../Vendors/categories';

const maxRowCount = 5;

export function ExpectedVendors({
  eventId,
  vendors,
}: {
  eventId: string;
  vendors: Schemas['Vendor'][];
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openVendors = () => navigation.navigate('Vendors', {eventId, filter: 'expected'});
  if (vendors.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('commandCenter.expectedVendors')}
        action={{label: t('common.seeAll'), onPress: openVendors}}
      />
      <DividedRows>
        {vendors.slice(0, maxRowCount).map(({id, name, category, assignment}) => (
          <ListRow
            key={id}
            title={name}
            caption={joinDetails(category, assignment)}
            leading={<IconBadge icon={getCategoryIcon(category)} tone="warning" />}
            hasChevron
            onPress={openVendors}
          />
        ))}
      </DividedRows>
    </>
  );
}
