import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsOnline} from '../../../api/connectivity';
import {useVoidGift} from '../../../api/giftBook';
import type {Schemas} from '../../../api/types';
import {TextButton} from '../../../components/buttons/TextButton';
import {Notice} from '../../../components/indicators/Notice';
import {contentWidthStyle, screenPadding, spacing} from '../../../constants/layout';
import {summarizeGift} from '../giftLabels';

/** Confirms the gift that was recorded last. Undo voids it, because a record is never deleted. */
export function SavedNotice({gift}: {gift: Schemas['Gift']}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const voidGift = useVoidGift(gift);
  const summary = {gift: summarizeGift(gift)};
  return (
    <View style={styles.frame}>
      {voidGift.isSuccess ? (
        <Notice tone="neutral" icon={Undo2} title={t('giftBook.record.undone', summary)} />
      ) : (
        <Notice
          tone="success"
          icon={CircleCheck}
          title={t('giftBook.record.saved', summary)}
          trailing={
            <TextButton
              label={t('giftBook.record.undo')}
              color="success"
              isDisabled={voidGift.isPending || !isOnline}
              onPress={() => voidGift.mutate(t('giftBook.record.undoReason'))}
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
