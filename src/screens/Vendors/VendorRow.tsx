import Check from 'lucide-react-native/icons/check';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {useSetVendorArrival} from '../../api/vendors';
import {Button} from '../../components/buttons/Button';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {Icon} from '../../components/graphics/Icon';
import {IconBadge} from '../../components/graphics/IconBadge';
import {ProgressRing} from '../../components/indicators/Progress';
import {StatusChip} from '../../components/indicators/StatusChip';
import {Text} from '../../components/text/Text';
import {showErrorToast} from '../../components/overlays/Toast';
import {Touchable} from '../../components/buttons/Touchable';
import {colors} from '../../constants/colors';
import {spacing} from '../../constants/layout';
import {useDevice} from '../../context/services';
import {formatTime} from '../../utils/dates';
import {formatNaira} from '../../utils/money';
import {getCategoryIcon} from './categories';

export function VendorRow({vendor, onPress}: {vendor: Schemas['Vendor']; onPress: () => void}) {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const setArrival = useSetVendorArrival(vendor.eventId, vendor.id);
  const {name, phone, assignment, arrivedAt, feeKobo = 0, paidKobo = 0} = vendor;
  const icon = getCategoryIcon(vendor.category);
  const isPaid = paidKobo >= feeKobo;

  function describeFee() {
    if (feeKobo === 0) {
      return t('vendors.deposit');
    }
    return paidKobo === feeKobo
      ? t('vendors.paidInFull')
      : t('vendors.ofFee', {fee: formatNaira(feeKobo)});
  }

  return (
    <>
      <Touchable onPress={onPress} style={styles.row}>
        {feeKobo > 0 ? (
          <ProgressRing
            label={t('vendors.feeProgress')}
            value={paidKobo}
            total={feeKobo}
            size={44}
            color={isPaid ? colors.success : colors.primary}>
            <Icon icon={icon} color={isPaid ? 'success' : 'textBrand'} />
          </ProgressRing>
        ) : (
          <IconBadge icon={icon} size={44} />
        )}
        <View style={styles.fill}>
          <View style={styles.heading}>
            <Text variant="bodyLarge" weight="semibold" style={styles.name}>
              {name}
            </Text>
            {arrivedAt ? (
              <StatusChip tone="success" icon={Check} label={formatTime(arrivedAt)} />
            ) : (
              <StatusChip tone="warning" label={t('vendors.filters.expected')} />
            )}
          </View>
          {assignment ? (
            <Text variant="caption" color="textSecondary">
              {assignment}
            </Text>
          ) : null}
          {feeKobo + paidKobo > 0 && (
            <Text variant="caption" color="textSecondary">
              <Text variant="caption" weight="semibold">
                {formatNaira(paidKobo)}
              </Text>{' '}
              {describeFee()}
            </Text>
          )}
        </View>
      </Touchable>
      {!arrivedAt && (
        <View style={styles.buttons}>
          <ButtonRow>
            {phone ? (
              <Button
                label={t('vendors.call')}
                accessibilityLabel={t('vendors.callVendor', {name})}
                icon={Phone}
                size="small"
                variant="outline"
                onPress={() => sharing.openUrl(`tel:${phone}`).catch(showErrorToast)}
              />
            ) : null}
            <Button
              label={t('vendors.markArrived')}
              accessibilityLabel={t('vendors.markVendorArrived', {name})}
              icon={MapPinCheck}
              size="small"
              requiresNetwork
              isLoading={setArrival.isPending}
              onPress={() => setArrival.mutate(true)}
            />
          </ButtonRow>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10},
  fill: {flex: 1, gap: 2},
  name: {flexGrow: 1, maxWidth: '100%'},
  heading: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.xs},
  buttons: {marginTop: -spacing.xs, marginBottom: spacing.sm},
});
