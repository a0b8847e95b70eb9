import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/layout/Card';
import {DividedRows} from '../../../components/layout/Divider';
import {joinDetails} from '../../../utils/text';
import {ThemedRow} from '../../Invitations/ThemedRow';
import {useCopyAddress} from '../../Invitations/useCopyAddress';
import {formatCollectionTitle} from '../termLabels';

export function CollectionCard({points}: {points: Schemas['CollectionPoint'][]}) {
  const {t} = useTranslation();
  return (
    <Card variant="onDark" hasRows>
      <DividedRows isOnDark>
        {points.map(point => (
          <PointRow key={point.address + point.times} point={point} isOnly={points.length === 1} />
        ))}
        {points.length === 0 && (
          <ThemedRow
            icon={MapPin}
            title={t('shopping.collection')}
            caption={t('shopping.order.askHost')}
          />
        )}
      </DividedRows>
    </Card>
  );
}

function PointRow({point, isOnly}: {point: Schemas['CollectionPoint']; isOnly: boolean}) {
  const {t} = useTranslation();
  const copyAddress = useCopyAddress(point.address);
  return (
    <ThemedRow
      icon={MapPin}
      title={formatCollectionTitle(point.address)}
      caption={joinDetails(!isOnly && point.productNames.join(', '), point.times)}
      action={
        point.address ? {label: t('shopping.order.copyAddress'), onPress: copyAddress} : undefined
      }
    />
  );
}
