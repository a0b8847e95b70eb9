import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFirstRequest} from '../../../api/guests';
import {Avatar} from '../../../components/graphics/Avatar';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/lists/ListRow';
import {Text} from '../../../components/text/Text';
import {TextButton} from '../../../components/buttons/TextButton';
import {spacing} from '../../../constants/layout';
import {describeGuest, toPluralValues} from '../guestLabels';
import {RequestButtons} from './RequestButtons';

interface RequestsCardProps {
  eventId: string;
  requestCount: number;
  onReviewAll: () => void;
}

export function RequestsCard({eventId, requestCount, onReviewAll}: RequestsCardProps) {
  const {t} = useTranslation();
  const guest = useFirstRequest(eventId).data?.items[0];
  return (
    <Card variant="brand" hasRows>
      <View style={[styles.heading, guest && styles.headingAboveRow]}>
        <Text weight="semibold" style={styles.title}>
          {t('guests.requests.title', toPluralValues(requestCount))}
        </Text>
        <TextButton label={t('guests.requests.reviewAll')} onPress={onReviewAll} />
      </View>
      {guest && (
        <ListRow
          title={guest.name}
          caption={describeGuest(guest)}
          avatar={<Avatar name={guest.name} />}
          action={<RequestButtons key={guest.id} guest={guest} />}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  headingAboveRow: {marginBottom: -spacing.sm},
  title: {flex: 1},
});
