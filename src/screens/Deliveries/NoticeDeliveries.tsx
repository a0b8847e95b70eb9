import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useNoticeBatches} from '../../api/deliveries';
import {Card} from '../../components/layout/Card';
import {Divider} from '../../components/layout/Divider';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';
import {DeliverySummary} from './DeliverySummary';

/** The outcomes of the passes, approvals and cancellation. It renders nothing before the first of them. */
export function NoticeDeliveries({eventId}: {eventId: string}) {
  const {t} = useTranslation();
  const batches = useNoticeBatches(eventId).data?.items;
  if (!batches?.length) {
    return null;
  }
  return (
    <View style={styles.stack}>
      <SectionHeader title={t('deliveries.notices.title')} />
      {batches.map(({id, kind, counts}) => {
        const title = t(`deliveries.notices.${kind}.title`);
        return (
          <Card key={id} style={styles.stack}>
            <View>
              <Text weight="semibold">{title}</Text>
              <Text variant="caption" color="textSecondary">
                {t(`deliveries.notices.${kind}.caption`)}
              </Text>
            </View>
            <Divider />
            <DeliverySummary eventId={eventId} batchId={id} title={title} counts={counts} />
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.md},
});
