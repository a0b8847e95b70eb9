import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {IconBadge} from '../../../components/graphics/IconBadge';
import {Card} from '../../../components/layout/Card';
import {DividedRows} from '../../../components/layout/Divider';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {ListRow} from '../../../components/lists/ListRow';
import {formatDateTime} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';
import {SettingsSheet} from './SettingsSheet';

export function SettingsSection({
  eventId,
  settings,
}: {
  eventId: string;
  settings: Schemas['ShopSettings'];
}) {
  const {t} = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const {orderDeadline, allowsPartPayment, minPaymentPercent} = settings;
  const collection = joinDetails(settings.collectionAddress, settings.collectionTimes);
  const rowProps = {hasChevron: true, onPress: () => setIsEditing(true)};
  return (
    <>
      <SectionHeader title={t('shop.settings.title')} />
      <Card hasRows>
        <DividedRows>
          <ListRow
            {...rowProps}
            title={t('shop.terms.orderDeadline')}
            caption={
              orderDeadline
                ? formatDateTime(orderDeadline)
                : t('shop.terms.placeholders.shop.orderDeadline')
            }
            leading={<IconBadge icon={CalendarClock} />}
          />
          <ListRow
            {...rowProps}
            title={t('shop.settings.collection')}
            caption={collection || t('shop.settings.noCollection')}
            captionColor={collection ? undefined : 'textBrand'}
            leading={<IconBadge icon={MapPin} />}
          />
          <ListRow
            {...rowProps}
            title={t('shop.settings.partPayment')}
            caption={
              allowsPartPayment
                ? t('shop.settings.partPaymentOn', {minPaymentPercent})
                : t('shop.settings.partPaymentOff')
            }
            leading={<IconBadge icon={HandCoins} />}
          />
        </DividedRows>
      </Card>
      {isEditing && (
        <SettingsSheet eventId={eventId} settings={settings} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
