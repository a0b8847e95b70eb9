import {useTranslation} from 'react-i18next';
import {useWallet} from '../../../api/wallet';
import {IconBadge} from '../../../components/graphics/IconBadge';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/lists/ListRow';
import {EmptyState} from '../../../components/states/EmptyState';
import {QueryState} from '../../../components/states/QueryState';
import {Skeleton} from '../../../components/states/Skeleton';
import {useOpenDestination} from './destination';
import {listFeatures, type DashboardFeature} from './features';
import {buildWalletHeadline} from './headline';
import {HeadlineCard} from './HeadlineCard';
import type {PartialDashboardState} from './phase';

/** A treasurer cannot read the dashboard's figures, so this shows the wallet's own. */
export function TreasurerOverview({state: {event, phase}}: {state: PartialDashboardState}) {
  const {t} = useTranslation();
  const walletQuery = useWallet(event.id);
  const features = listFeatures(event, phase);
  const walletFeature = features.find(feature => feature.name === 'wallet');
  return (
    <>
      {walletFeature && (
        <QueryState query={walletQuery} skeleton={<Skeleton height={124} />}>
          {wallet => (
            <HeadlineCard
              eventId={event.id}
              feature={walletFeature}
              headline={buildWalletHeadline(wallet)}
            />
          )}
        </QueryState>
      )}
      {features
        .filter(feature => feature !== walletFeature)
        .map(feature => (
          <FeatureRow key={feature.name} eventId={event.id} feature={feature} />
        ))}
      {walletQuery.data && (
        <EmptyState
          illustration="gifts"
          title={t('events.dashboard.duties.treasurer.title')}
          message={t('events.dashboard.duties.treasurer.message')}
        />
      )}
    </>
  );
}

function FeatureRow({eventId, feature}: {eventId: string; feature: DashboardFeature}) {
  const {t} = useTranslation();
  const openDestination = useOpenDestination(eventId);
  return (
    <Card hasRows>
      <ListRow
        title={t(`dashboard.features.${feature.name}`)}
        leading={<IconBadge icon={feature.icon} tone={feature.tone} />}
        hasChevron
        onPress={() => openDestination(feature.destination)}
      />
    </Card>
  );
}
