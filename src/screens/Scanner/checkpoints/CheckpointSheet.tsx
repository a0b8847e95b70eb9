import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet, View} from 'react-native';
import {Notice} from '../../../components/indicators/Notice';
import {Sheet} from '../../../components/overlays/Sheet';
import {useOverlay} from '../../../components/overlays/useOverlay';
import {Text} from '../../../components/text/Text';
import {screenPadding, spacing} from '../../../constants/layout';
import type {SelectableCheckpoint} from '../../../db/checkpoint';
import {i18n} from '../../../locales/i18n';
import type {CheckInStore} from '../../../sync/CheckInStore';
import {formatDateTime} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';
import {CheckpointOption} from './CheckpointOption';
import {formatProgress} from './checkpointText';

interface CheckpointSheetProps {
  checkIns: CheckInStore;
  /** The checkpoint on screen, when it was removed or its sub-event is over. */
  expiredCheckpoint?: SelectableCheckpoint;
  onChoose: (checkpointId: string) => void;
  onClose: () => void;
}

export function CheckpointSheet({
  checkIns,
  expiredCheckpoint,
  onChoose,
  onClose,
}: CheckpointSheetProps) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  const [pressedId, setPressedId] = useState<string>();
  const selectedId = pressedId ?? checkIns.selection.getCheckpoint().id;
  const hasHeadings = checkIns.list.listSubEvents().length > 1;

  function chooseCheckpoint(checkpointId: string) {
    setPressedId(checkpointId);
    overlay.close(() => onChoose(checkpointId));
  }

  return (
    <Sheet overlay={overlay} title={t('scanner.checkpoints.title')} hasOwnList>
      {expiredCheckpoint && <ExpiryNotice checkIns={checkIns} checkpoint={expiredCheckpoint} />}
      <SectionList
        role="radiogroup"
        sections={buildSections(checkIns)}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
        renderSectionHeader={({section}) =>
          hasHeadings ? <SectionHeading title={section.title} /> : null
        }
        renderItem={({item: checkpoint}) => (
          <CheckpointOption
            checkpoint={checkpoint}
            progress={formatProgress(checkIns, checkpoint, 'long')}
            isSelected={checkpoint.id === selectedId}
            onPress={() => chooseCheckpoint(checkpoint.id)}
          />
        )}
        ListFooterComponent={
          <Text variant="caption" color="textSecondary" align="center" style={styles.label}>
            {t('scanner.checkpoints.hint')}
          </Text>
        }
      />
    </Sheet>
  );
}

interface Section {
  key: string;
  title: string;
  data: SelectableCheckpoint[];
}

/** Starts at the current sub-event. The shop follows the later ones, and the earlier ones come last. */
function buildSections({list, selection}: CheckInStore): Section[] {
  const sections = list.listSubEvents().map(subEvent => ({
    key: subEvent.id,
    title: joinDetails(subEvent.title, formatDateTime(subEvent.startAt)),
    data: list.checkpoints.filter(({subEventId}) => subEventId === subEvent.id),
  }));
  const shopSections = list.orderCheckpoint
    ? [{key: 'shop', title: i18n.t('scanner.checkpoints.shop'), data: [list.orderCheckpoint]}]
    : [];
  const currentId = selection.getCurrentEntry().subEventId;
  const currentIndex = sections.findIndex(({key}) => key === currentId);
  return [...sections.slice(currentIndex), ...shopSections, ...sections.slice(0, currentIndex)];
}

function SectionHeading({title}: {title: string}) {
  return (
    <Text variant="caption" weight="semibold" color="textSecondary" style={styles.label}>
      {title}
    </Text>
  );
}

function ExpiryNotice({
  checkIns,
  checkpoint,
}: {
  checkIns: CheckInStore;
  checkpoint: SelectableCheckpoint;
}) {
  const {t} = useTranslation();
  const next = checkIns.selection.getCheckpoint();
  const nextTitle = next.kind === 'order_collection' ? next.name : next.subEvent.title;
  const title = checkIns.list.findCheckpoint(checkpoint.id)
    ? t('scanner.checkpoints.nextSession', {title: nextTitle})
    : t('scanner.checkpoints.removed');
  return (
    <View style={styles.content}>
      <Notice
        tone="warning"
        icon={TriangleAlert}
        title={title}
        message={t('scanner.checkpoints.moving', {name: next.name})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: screenPadding, paddingVertical: spacing.xs},
  label: {paddingTop: spacing.xs, paddingBottom: spacing.sm},
});
