import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsOnline} from '../../../api/connectivity';
import {useVoidGift} from '../../../api/giftBook';
import {useRemovePledge} from '../../../api/pledges';
import type {Schemas} from '../../../api/types';
import {TextButton} from '../../../components/buttons/TextButton';
import {Notice} from '../../../components/indicators/Notice';
import {contentWidthStyle, screenPadding, spacing} from '../../../constants/layout';
import {summarizePledge} from '../../Pledges/pledgeLabels';
import {summarizeGift} from '../giftLabels';

/** Confirms what was recorded last. */
export function SavedNotice({saved}: {saved: Schemas['Gift'] | Schemas['Pledge']}) {
  return 'payUrl' in saved ? (
    <SavedPledgeNotice pledge={saved} />
  ) : (
    <SavedGiftNotice gift={saved} />
  );
}

/** Undo voids the gift, because its record is never deleted. */
function SavedGiftNotice({gift}: {gift: Schemas['Gift']}) {
  const {t} = useTranslation();
  const voidGift = useVoidGift(gift);
  return (
    <UndoNotice
      summary={summarizeGift(gift)}
      undoState={voidGift}
      onUndo={() => voidGift.mutate(t('giftBook.record.undoReason'))}
    />
  );
}

function SavedPledgeNotice({pledge}: {pledge: Schemas['Pledge']}) {
  const removePledge = useRemovePledge(pledge);
  return (
    <UndoNotice
      summary={summarizePledge(pledge)}
      undoState={removePledge}
      onUndo={() => removePledge.mutate()}
    />
  );
}

interface UndoNoticeProps {
  summary: string;
  undoState: {isPending: boolean; isSuccess: boolean};
  onUndo: () => void;
}

function UndoNotice({summary, undoState, onUndo}: UndoNoticeProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View style={styles.frame}>
      {undoState.isSuccess ? (
        <Notice tone="neutral" icon={Undo2} title={t('giftBook.record.undone', {gift: summary})} />
      ) : (
        <Notice
          tone="success"
          icon={CircleCheck}
          title={t('giftBook.record.saved', {gift: summary})}
          trailing={
            <TextButton
              label={t('giftBook.record.undo')}
              color="success"
              isDisabled={undoState.isPending || !isOnline}
              onPress={onUndo}
            />
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {...contentWidthStyle, paddingHorizontal: screenPadding, paddingVertical: spacing.xs},
});
