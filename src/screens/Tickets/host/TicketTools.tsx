import {useNavigation} from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import Percent from 'lucide-react-native/icons/percent';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isActionAllowed} from '../../../api/eventActions';
import type {Schemas} from '../../../api/types';
import {IconBadge} from '../../../components/graphics/IconBadge';
import {Card} from '../../../components/layout/Card';
import {DividedRows} from '../../../components/layout/Divider';
import {ListRow} from '../../../components/lists/ListRow';
import {GiveTicketsFlow} from './GiveTicketsFlow';

interface TicketToolsProps {
  event: Schemas['Event'];
  tiers: Schemas['TicketTier'][];
}

/** Leads to discount codes and complimentary tickets. */
export function TicketTools({event, tiers}: TicketToolsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isGiving, setIsGiving] = useState(false);
  const choices = tiers.filter(tier => tier.status !== 'archived');
  const firstChoice = choices.find(tier => tier.status !== 'sold_out') ?? choices[0];
  return (
    <Card hasRows>
      <DividedRows>
        <ListRow
          title={t('discounts.title')}
          caption={t('discounts.rowCaption')}
          leading={<IconBadge icon={Percent} />}
          hasChevron
          onPress={() => navigation.navigate('DiscountCodes', {eventId: event.id})}
        />
        {firstChoice && isActionAllowed(event, 'issue_tickets') && (
          <ListRow
            title={t('tickets.give.title')}
            caption={t('tickets.give.rowCaption')}
            leading={<IconBadge icon={Gift} />}
            hasChevron
            onPress={() => setIsGiving(true)}
          />
        )}
      </DividedRows>
      {isGiving && firstChoice && (
        <GiveTicketsFlow
          tier={firstChoice}
          choices={choices}
          eventTitle={event.title}
          onClose={() => setIsGiving(false)}
        />
      )}
    </Card>
  );
}
