import {useTranslation} from 'react-i18next';
import {useRemoveTier} from '../../../api/tickets';
import type {Schemas} from '../../../api/types';
import {ConfirmDialog} from '../../../components/overlays/ConfirmDialog';

export function RemoveTierDialog({
  tier,
  onClose,
}: {
  tier: Schemas['TicketTier'];
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const removeTier = useRemoveTier(tier.eventId, tier.id);
  return (
    <ConfirmDialog
      title={t('tickets.tier.removeTitle', {name: tier.name})}
      message={t('tickets.tier.removeMessage')}
      confirmLabel={t('common.remove')}
      isDestructive
      sendWrite={removeTier.mutateAsync}
      onClose={onClose}
    />
  );
}
