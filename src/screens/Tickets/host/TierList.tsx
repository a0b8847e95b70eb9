import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {TierCard} from './TierCard';

interface TierListProps {
  tiers: Schemas['TicketTier'][];
  onEdit: (tier: Schemas['TicketTier']) => void;
}

export function TierList({tiers, onEdit}: TierListProps) {
  const {t} = useTranslation();
  const activeTiers = tiers.filter(tier => tier.status !== 'archived');
  const archivedTiers = tiers.filter(tier => tier.status === 'archived');
  const renderTier = (tier: Schemas['TicketTier'], index: number) => (
    <TierCard key={tier.id} tier={tier} tierIndex={index} onEdit={() => onEdit(tier)} />
  );
  return (
    <>
      {activeTiers.length > 0 && (
        <SectionHeader title={t('tickets.tierCount', {count: activeTiers.length})} />
      )}
      {activeTiers.map(renderTier)}
      {archivedTiers.length > 0 && <SectionHeader title={t('tickets.archived')} />}
      {archivedTiers.map(renderTier)}
    </>
  );
}
