import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePledge} from '../../api/pledges';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {Notice} from '../../components/indicators/Notice';
import {Header} from '../../components/layout/Header';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {QueryScreen} from '../../components/states/QueryScreen';
import {StaleDataBanner} from '../../components/states/StaleDataBanner';
import type {ScreenProps} from '../../navigation/types';
import {formatNaira} from '../../utils/money';
import {joinDetails} from '../../utils/text';
import {BalanceCard} from './BalanceCard';
import {PaymentList} from './PaymentList';
import {describeDueDate, describeState} from './pledgeLabels';
import {PledgeOverlay, type OverlayName} from './PledgeOverlay';
import {ReminderCard} from './ReminderCard';

export function PledgeScreen({route}: ScreenProps<'Pledge'>) {
  const {eventId, pledgeId} = route.params;
  const {t} = useTranslation();
  const query = usePledge(eventId, pledgeId);
  const [overlayName, setOverlayName] = useState<OverlayName>();
  const moreAction = {
    icon: Ellipsis,
    label: t('common.moreActions'),
    onPress: () => setOverlayName('actions'),
  };

  return (
    <>
      <QueryScreen query={query}>
        {pledge => (
          <Screen
            header={
              <Header
                title={t('pledges.pledge')}
                caption={pledge.fundTitle}
                actions={[moreAction]}
              />
            }
            footer={
              <Button
                label={t('pledges.payments.record')}
                icon={Plus}
                variant={pledge.status === 'open' ? 'primary' : 'outline'}
                requiresNetwork
                onPress={() => setOverlayName('payment')}
              />
            }>
            <ScrollContent isRefreshable>
              <StaleDataBanner query={query} />
              <PledgeDetails pledge={pledge} onEdit={() => setOverlayName('edit')} />
            </ScrollContent>
          </Screen>
        )}
      </QueryScreen>
      {/* Outside QueryScreen, because the dialog of a removal outlives the pledge. */}
      {overlayName && query.data && (
        <PledgeOverlay name={overlayName} pledge={query.data} onChange={setOverlayName} />
      )}
    </>
  );
}

function PledgeDetails({pledge, onEdit}: {pledge: Schemas['Pledge']; onEdit: () => void}) {
  const {t} = useTranslation();
  const {restriction, writtenOffKobo} = pledge;
  return (
    <>
      <BalanceCard
        eventId={pledge.eventId}
        title={pledge.displayName}
        amounts={pledge}
        status={describeState(pledge)}
        caption={joinDetails(
          t('pledges.balance'),
          describeDueDate(pledge),
          writtenOffKobo > 0 && t('pledges.writtenOff', {amount: formatNaira(writtenOffKobo)}),
        )}
      />
      {restriction && (
        <Notice
          tone="warning"
          icon={Lock}
          title={t('pledges.link.closed')}
          message={restriction.reason}
        />
      )}
      <PaymentList payments={pledge.payments ?? []} />
      {pledge.status === 'open' && !restriction && <ReminderCard pledge={pledge} onEdit={onEdit} />}
    </>
  );
}
