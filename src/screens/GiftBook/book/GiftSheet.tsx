import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Handshake from 'lucide-react-native/icons/handshake';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useEvent} from '../../../api/events';
import type {Schemas} from '../../../api/types';
import {StatusChip, type StatusChipProps} from '../../../components/indicators/StatusChip';
import {ActionRows} from '../../../components/overlays/ActionSheet';
import {Sheet} from '../../../components/overlays/Sheet';
import {useOverlay} from '../../../components/overlays/useOverlay';
import {FittedNumber} from '../../../components/text/FittedNumber';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import {formatNaira} from '../../../utils/money';
import {useIsCompactWidth} from '../../../utils/useIsCompactWidth';
import {useThankAction} from '../../ThankYous/useThankAction';
import {describeItem, getGiverName, isCounted, isRecorded} from '../giftLabels';
import {GiftDetails} from './GiftDetails';
import {useHidingAction} from './useHidingAction';

const chipsByStatus: Record<Schemas['GiftStatus'], Omit<StatusChipProps, 'label'>> = {
  succeeded: {tone: 'success', icon: Check},
  refunded: {tone: 'error', icon: Undo2},
  recorded: {tone: 'brand', icon: Pencil},
  voided: {tone: 'error', icon: Ban},
};

interface GiftSheetProps {
  gift: Schemas['Gift'];
  giftStyle: Schemas['GiftStyle'];
  onVoid: () => void;
  onClose: () => void;
}

export function GiftSheet({gift, giftStyle, onVoid, onClose}: GiftSheetProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const overlay = useOverlay(onClose);
  const {eventId, pledgeId} = gift;
  const permissions = useEvent(eventId).data?.permissions ?? [];
  const canManage = permissions.includes('manage_gifts');
  const hidingAction = useHidingAction(gift);
  const thankAction = useThankAction(gift);
  const footer = (
    <ActionRows
      overlay={overlay}
      actions={[
        gift.status === 'succeeded' && !gift.isHiddenByGiver && canManage && hidingAction,
        isCounted(gift) && !gift.anonymous && canManage && thankAction,
        pledgeId !== undefined && {
          label: t('giftBook.actions.openPledge'),
          icon: Handshake,
          onPress: () => navigation.navigate('Pledge', {eventId, pledgeId}),
        },
        gift.status === 'recorded' &&
          permissions.includes('record_gifts') && {
            label: t('giftBook.actions.void.label'),
            caption: t('giftBook.actions.void.caption'),
            icon: Ban,
            isDestructive: true,
            requiresNetwork: true,
            onPress: onVoid,
          },
      ]}
    />
  );
  return (
    <Sheet overlay={overlay} title={getGiverName(gift)} footer={footer}>
      <GiftHeadline gift={gift} />
      {!isCounted(gift) && <Text color="textSecondary">{t('giftBook.details.notCounted')}</Text>}
      {gift.isHiddenByGiver && (
        <Text color="textSecondary">{t('giftBook.details.hiddenByGiver')}</Text>
      )}
      {gift.message ? (
        <Text variant="bodyLarge">{t('board.quotedMessage', {message: gift.message})}</Text>
      ) : null}
      <GiftDetails gift={gift} giftStyle={giftStyle} />
      {!isRecorded(gift) && (
        <Text variant="caption" color="textSecondary" align="center" selectable>
          {t('giftBook.details.reference', {reference: gift.reference})}
        </Text>
      )}
    </Sheet>
  );
}

function GiftHeadline({gift}: {gift: Schemas['Gift']}) {
  const {t} = useTranslation();
  const isStacked = useIsCompactWidth();
  return (
    <View style={isStacked ? styles.stackedHeadline : styles.headline}>
      <View style={isStacked ? styles.stackedValue : styles.value}>
        {gift.method === 'item' ? (
          <Text variant="headingMedium">{describeItem(gift)}</Text>
        ) : (
          <FittedNumber
            variant="amountLarge"
            color={isCounted(gift) ? 'textPrimary' : 'textSecondary'}>
            {formatNaira(gift.amountKobo)}
          </FittedNumber>
        )}
      </View>
      <StatusChip label={t(`giftBook.statuses.${gift.status}`)} {...chipsByStatus[gift.status]} />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  value: {flex: 1},
  stackedHeadline: {alignItems: 'flex-start', gap: spacing.xs},
  stackedValue: {alignSelf: 'stretch'},
});
