import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDiscountCodes, type DiscountCode} from '../../../api/discounts';
import {findRestriction} from '../../../api/eventActions';
import {useEvent} from '../../../api/events';
import {useTicketSales} from '../../../api/tickets';
import {Button} from '../../../components/buttons/Button';
import {RestrictionNotice} from '../../../components/indicators/RestrictionNotice';
import {EventHeader} from '../../../components/layout/EventHeader';
import {Screen} from '../../../components/layout/Screen';
import {PagedList} from '../../../components/lists/PagedList';
import {EmptyState} from '../../../components/states/EmptyState';
import {Skeleton} from '../../../components/states/Skeleton';
import type {ScreenProps, StackRoutes} from '../../../navigation/types';
import {CodeActionsSheet, StopCodeDialog, type StopAction} from './CodeActionsSheet';
import {CodeCard} from './CodeCard';
import {CodeSheet} from './CodeSheet';

type OpenOverlay =
  | {name: 'form'; code?: DiscountCode; hiddenTier?: StackRoutes['DiscountCodes']['hiddenTier']}
  | {name: 'actions'; code: DiscountCode}
  | {name: 'stop'; code: DiscountCode; action: StopAction};

const skeleton = [0, 1, 2].map(index => <Skeleton key={index} height={120} />);

export function DiscountCodesScreen({route}: ScreenProps<'DiscountCodes'>) {
  const {eventId, hiddenTier} = route.params;
  const {t} = useTranslation();
  const codes = useDiscountCodes(eventId);
  const tiers = useTicketSales(eventId).data?.tiers;
  const event = useEvent(eventId).data;
  const restriction = event && findRestriction(event, 'sell_tickets');
  const [openOverlay, setOpenOverlay] = useState<OpenOverlay | undefined>(
    hiddenTier && {name: 'form', hiddenTier},
  );
  const closeOverlay = () => setOpenOverlay(undefined);

  return (
    <Screen
      header={<EventHeader eventId={eventId} title={t('discounts.title')} />}
      footer={
        <Button
          label={t('discounts.add')}
          icon={Plus}
          requiresNetwork
          onPress={() => setOpenOverlay({name: 'form'})}
        />
      }>
      <PagedList
        query={codes}
        skeleton={skeleton}
        separator="gap"
        header={
          restriction && (
            <RestrictionNotice
              restriction={restriction}
              message={t(restriction.isTemporary ? 'tickets.draftNote' : 'tickets.closedNote')}
            />
          )
        }
        renderItem={code => (
          <CodeCard
            code={code}
            tiers={tiers}
            onPress={() => setOpenOverlay({name: 'actions', code})}
          />
        )}
        empty={
          <EmptyState
            illustration="gifts"
            title={t('discounts.emptyTitle')}
            message={t('discounts.emptyMessage')}
          />
        }
      />
      {openOverlay?.name === 'form' && tiers && (
        <CodeSheet
          eventId={eventId}
          tiers={tiers}
          code={openOverlay.code}
          hiddenTier={openOverlay.hiddenTier}
          onClose={code => setOpenOverlay(code && {name: 'actions', code})}
        />
      )}
      {openOverlay?.name === 'actions' && (
        <CodeActionsSheet
          code={openOverlay.code}
          onEdit={() => setOpenOverlay({name: 'form', code: openOverlay.code})}
          onStop={action => setOpenOverlay({name: 'stop', code: openOverlay.code, action})}
          onClose={closeOverlay}
        />
      )}
      {openOverlay?.name === 'stop' && (
        <StopCodeDialog
          code={openOverlay.code}
          action={openOverlay.action}
          onClose={closeOverlay}
        />
      )}
    </Screen>
  );
}
