import Hourglass from 'lucide-react-native/icons/hourglass';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {Notice} from '../../components/indicators/Notice';
import {formatDateTime} from '../../utils/dates';
import {getFirstName} from '../../utils/text';
import {formatContact} from './formatContact';
import {HandoverEffects} from './HandoverEffects';
import {HandoverFrame} from './HandoverFrame';
import {RoleChangeCard} from './RoleChangeCard';

interface PendingOfferProps {
  eventId: string;
  handover: Schemas['Handover'];
  offer: Schemas['SentOffer'];
  notices: ReactNode;
  onCancel: () => void;
}

export function PendingOffer({eventId, handover, offer, notices, onCancel}: PendingOfferProps) {
  const {t} = useTranslation();
  const firstName = getFirstName(offer.name);
  return (
    <HandoverFrame
      eventId={eventId}
      footer={
        <Button
          label={t('handover.pending.cancel')}
          variant="outline"
          requiresNetwork
          onPress={onCancel}
        />
      }>
      {notices}
      <RoleChangeCard firstName={firstName} />
      <Notice
        tone="info"
        icon={Hourglass}
        title={t('handover.pending.title')}
        message={t('handover.pending.caption', {
          contact: formatContact(offer),
          time: formatDateTime(offer.expiresAt),
        })}
      />
      <HandoverEffects handover={handover} firstName={firstName} />
    </HandoverFrame>
  );
}
