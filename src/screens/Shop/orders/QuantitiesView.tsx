import {useNavigation} from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useShareOrderList, useShopQuantities} from '../../../api/shop';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {EmptyState} from '../../../components/states/EmptyState';
import {QueryState} from '../../../components/states/QueryState';
import {Skeleton} from '../../../components/states/Skeleton';
import {useIsCompactWidth} from '../../../utils/useIsCompactWidth';
import {getShopActions} from '../allowedActions';
import {QuantityCard} from './QuantityCard';

interface QuantitiesViewProps {
  event: Schemas['Event'];
  header: ReactNode;
  tabs: ReactNode;
}

const skeleton = (
  <>
    <Skeleton height={168} />
    <Skeleton height={168} />
  </>
);

export function QuantitiesView({event, header, tabs}: QuantitiesViewProps) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const isCompact = useIsCompactWidth();
  const query = useShopQuantities(event.id);
  const shareOrderList = useShareOrderList(event.id);

  const footer = (
    <ButtonRow>
      {getShopActions(event).canEditProducts && (
        <Button
          label={t('shop.products.open')}
          variant="outline"
          onPress={() => navigate('Products', {eventId: event.id})}
        />
      )}
      <Button
        label={t('shop.quantities.export')}
        icon={isCompact ? undefined : Download}
        requiresNetwork
        isLoading={shareOrderList.isPending}
        onPress={() => shareOrderList.mutate()}
      />
    </ButtonRow>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent isRefreshable>
        {tabs}
        <QueryState query={query} skeleton={skeleton}>
          {({products}) =>
            products.length > 0 ? (
              products.map(product => <QuantityCard key={product.id} product={product} />)
            ) : (
              <EmptyState
                illustration="gifts"
                title={t('shop.noProducts.title')}
                message={t('shop.noProducts.message')}
              />
            )
          }
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
