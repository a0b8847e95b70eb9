import {useNavigation} from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import {useTranslation} from 'react-i18next';
import type {GuestCriteria} from '../../../api/guests';
import {useSubEventSummaries} from '../../../api/subEvents';
import {EmptyState} from '../../../components/states/EmptyState';
import {joinDetails} from '../../../utils/text';
import {describeSegment} from '../guestLabels';

interface NoGuestsStateProps {
  eventId: string;
  criteria: GuestCriteria;
  onShowAll: () => void;
}

export function NoGuestsState({eventId, criteria, onShowAll}: NoGuestsStateProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const segmentLabel = describeSegment(criteria, useSubEventSummaries(eventId));

  if (criteria.search === '' && criteria.filter === 'all' && !segmentLabel) {
    return (
      <EmptyState
        illustration="guests"
        title={t('guests.empty.title')}
        message={t('guests.empty.message')}
        action={{
          label: t('guests.options.import'),
          icon: FileUp,
          variant: 'tonal',
          requiresNetwork: true,
          onPress: () => navigation.navigate('ImportGuests', {eventId}),
        }}
      />
    );
  }
  const cause = criteria.search === '' ? 'filter' : 'search';
  return (
    <EmptyState
      illustration="guests"
      title={t(`guests.empty.${cause}Title`)}
      message={t(`guests.empty.${cause}Message`, {
        filter: joinDetails(segmentLabel, t(`guests.filters.${criteria.filter}`)),
      })}
      action={{label: t('guests.empty.showAll'), variant: 'tonal', onPress: onShowAll}}
    />
  );
}
