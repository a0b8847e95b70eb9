import Megaphone from 'lucide-react-native/icons/megaphone';
import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {IconBadge} from '../../components/graphics/IconBadge';
import {StatusChip} from '../../components/indicators/StatusChip';
import {Card} from '../../components/layout/Card';
import {ListRow} from '../../components/lists/ListRow';
import {Sheet} from '../../components/overlays/Sheet';
import {useOverlay} from '../../components/overlays/useOverlay';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';
import {useCurrentUser, useDevice, useErrorReporter} from '../../context/services';
import {openSeenUpdates} from '../../db/seenUpdates';
import {formatDateTime} from '../../utils/dates';

type Update = Schemas['HostUpdate'];

/** The latest announcement to this guest, which opens all of them. */
export function HostUpdates({updates = []}: {updates?: Update[]}) {
  const {t} = useTranslation();
  const {newIds, markSeen} = useNewUpdates(updates);
  const [sheet, setSheet] = useState<{newIds: string[]}>();
  const [latest] = updates;
  if (!latest) {
    return null;
  }

  function openSheet() {
    setSheet({newIds});
    markSeen();
  }

  return (
    <Card variant="onDark" hasRows>
      <ListRow
        title={t('messages.updates.title')}
        caption={latest.message}
        avatar={<IconBadge icon={Megaphone} tone="onDark" />}
        trailing={
          newIds.length > 0 && (
            <StatusChip
              tone="warning"
              label={t('messages.updates.newCount', {total: newIds.length})}
            />
          )
        }
        hasChevron={newIds.length === 0}
        isOnDark
        onPress={openSheet}
      />
      {sheet && (
        <UpdatesSheet updates={updates} newIds={sheet.newIds} onClose={() => setSheet(undefined)} />
      )}
    </Card>
  );
}

function useNewUpdates(updates: Update[]) {
  const {storage} = useDevice();
  const userId = useCurrentUser().id;
  const reportError = useErrorReporter();
  const record = useMemo(() => openSeenUpdates(storage, userId), [storage, userId]);
  const [seenIds, setSeenIds] = useState<string[]>();
  useEffect(() => {
    record.listIds().then(setSeenIds, reportError);
  }, [record, reportError]);

  const updateIds = updates.map(update => update.id);
  return {
    newIds: seenIds ? updateIds.filter(id => !seenIds.includes(id)) : [],
    markSeen() {
      setSeenIds(updateIds);
      record.addIds(updateIds).catch(reportError);
    },
  };
}

interface UpdatesSheetProps {
  updates: Update[];
  newIds: string[];
  onClose: () => void;
}

function UpdatesSheet({updates, newIds, onClose}: UpdatesSheetProps) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  return (
    <Sheet overlay={overlay} title={t('messages.updates.title')}>
      {updates.map(({id, message, sentAt}) => (
        <Card key={id} variant="muted" style={styles.update}>
          <View style={styles.heading}>
            <Text variant="caption" color="textSecondary" style={styles.time}>
              {formatDateTime(sentAt)}
            </Text>
            {newIds.includes(id) && <StatusChip tone="warning" label={t('messages.updates.new')} />}
          </View>
          <Text variant="bodyLarge" selectable>
            {message}
          </Text>
        </Card>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  update: {gap: spacing.xs},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  time: {flex: 1},
});
