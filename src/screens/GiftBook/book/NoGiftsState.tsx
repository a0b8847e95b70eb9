import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/states/EmptyState';

interface NoGiftsStateProps {
  hasCriteria: boolean;
  onShowAll: () => void;
}

export function NoGiftsState({hasCriteria, onShowAll}: NoGiftsStateProps) {
  const {t} = useTranslation();
  if (!hasCriteria) {
    return (
      <EmptyState
        illustration="gifts"
        title={t('giftBook.empty.title')}
        message={t('giftBook.empty.message')}
      />
    );
  }
  return (
    <EmptyState
      illustration="gifts"
      title={t('giftBook.noMatch.title')}
      message={t('giftBook.noMatch.message')}
      action={{label: t('giftBook.noMatch.action'), variant: 'outline', onPress: onShowAll}}
    />
  );
}
