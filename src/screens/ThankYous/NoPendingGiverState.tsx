import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {EmptyState} from '../../components/states/EmptyState';
import {toPluralValues} from '../Guests/guestLabels';

interface NoPendingGiverStateProps {
  queue: Schemas['ThankYouQueue'];
  onShowSkipped: () => void;
}

export function NoPendingGiverState({queue, onShowSkipped}: NoPendingGiverStateProps) {
  const {t} = useTranslation();
  if (queue.skippedCount > 0) {
    return (
      <EmptyState
        illustration="gifts"
        title={t('thankYous.skipped.title')}
        message={t('thankYous.skipped.message', toPluralValues(queue.skippedCount))}
        action={{label: t('thankYous.skipped.action'), variant: 'outline', onPress: onShowSkipped}}
      />
    );
  }
  const state = queue.sentCount > 0 ? 'finished' : 'empty';
  return (
    <EmptyState
      illustration="gifts"
      title={t(`thankYous.${state}.title`)}
      message={t(`thankYous.${state}.message`)}
    />
  );
}
