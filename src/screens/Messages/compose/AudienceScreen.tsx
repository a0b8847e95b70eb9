import {useTranslation} from 'react-i18next';
import {useAnnouncementPreview, useAudience} from '../../../api/messages';
import {useSubEventSummaries} from '../../../api/subEvents';
import type {Schemas} from '../../../api/types';
import {Avatar} from '../../../components/graphics/Avatar';
import {FilterPill} from '../../../components/inputs/FilterPill';
import {PillScroller} from '../../../components/inputs/PillScroller';
import {Header} from '../../../components/layout/Header';
import {Screen} from '../../../components/layout/Screen';
import {ListRow} from '../../../components/lists/ListRow';
import {PagedList} from '../../../components/lists/PagedList';
import type {ScreenProps} from '../../../navigation/types';
import {formatPhone, joinDetails} from '../../../utils/text';
import {EmptyNote} from '../EmptyNote';
import {describeAudience} from '../messageLabels';

const reachValues = ['reached', 'unreachable', 'uninvited'] as const;

function renderGuest({name, phone, email, cause}: Schemas['AudienceGuest']) {
  const caption = cause ?? joinDetails(phone && formatPhone(phone), email);
  return <ListRow title={name} caption={caption} avatar={<Avatar name={name} />} />;
}

export function AudienceScreen({navigation, route}: ScreenProps<'MessageAudience'>) {
  const {t} = useTranslation();
  const {eventId, choice, reach} = route.params;
  const subEvents = useSubEventSummaries(eventId);
  const guests = useAudience(eventId, choice, reach);
  const preview = useAnnouncementPreview(eventId, {...choice, message: ''}).data;
  const caption = joinDetails(
    describeAudience(choice, subEvents),
    t(`messages.channels.${choice.channel}`),
  );

  const pills = (
    <PillScroller>
      {reachValues.map(value => (
        <FilterPill
          key={value}
          label={t(`messages.audience.reach.${value}`)}
          count={preview?.[`${value}Count`]}
          isSelected={value === reach}
          onPress={() => navigation.setParams({reach: value})}
        />
      ))}
    </PillScroller>
  );
  return (
    <Screen header={<Header title={t('messages.audience.title')} caption={caption} />}>
      <PagedList
        query={guests}
        header={pills}
        renderItem={renderGuest}
        empty={<EmptyNote message={t(`messages.audience.empty.${reach}`)} />}
      />
    </Screen>
  );
}
