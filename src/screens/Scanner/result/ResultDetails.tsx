import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/buttons/Button';
import {Stepper} from '../../../components/inputs/Stepper';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import type {
  AdmittedResult,
  DuplicateResult,
  IneligibleResult,
  RevokedResult,
} from '../../../sync/scanResult';
import {formatElapsedTime} from '../../../utils/dates';
import {getFirstName, joinDetails} from '../../../utils/text';
import {formatGuestDetails} from '../guestText';
import {BuyerRow} from '../orders/BuyerRow';
import {Purchases} from '../orders/Purchases';
import type {PanelProps} from '../panelProps';
import type {Scanning} from '../useScanning';
import {Advice, FailureAdvice} from './Advice';
import {GuestSummary} from './GuestSummary';
import type {ShownResult} from './resultAppearance';
import {SwitchCheckpointButton, UndoAllButton, UndoButton} from './ResultButtons';

interface ResultDetailsProps<Result = ShownResult> extends PanelProps {
  result: Result;
  scanning: Scanning;
}

export function ResultDetails({result, ...props}: ResultDetailsProps) {
  const {t} = useTranslation();
  const context = props.scanning.checkpoint.kind;
  switch (result.kind) {
    case 'admitted':
      return <AdmittedDetails result={result} {...props} />;
    case 'duplicate':
      return <DuplicateDetails result={result} {...props} />;
    case 'revoked':
      if (result.guest.isReplaced) {
        return (
          <Advice
            title={t('scanner.result.replacedTitle')}
            message={t('scanner.result.replacedAdvice', {context})}
          />
        );
      }
      return result.reason === 'removed' ? (
        <Advice
          title={t('scanner.result.removedTitle')}
          message={t('scanner.result.revokedAdvice', {context})}
        />
      ) : (
        <RefusedDetails result={result} {...props} />
      );
    case 'not_eligible':
      return <RefusedDetails result={result} {...props} />;
    case 'closed':
      return (
        <Advice
          title={t('scanner.result.closedTitle')}
          message={t('scanner.result.closedAdvice')}
        />
      );
    case 'invalid':
      return (
        <Advice
          title={t('scanner.result.invalidTitle')}
          message={t('scanner.result.invalidAdvice')}
        />
      );
    case 'order_code':
      return <OrderCodeDetails {...props} />;
    case 'not_saved':
    case 'foreign_link':
      return <FailureAdvice kind={result.kind} />;
  }
}

function AdmittedDetails({
  result,
  checkIns,
  scanning,
  isOffline,
}: ResultDetailsProps<AdmittedResult>) {
  const {t} = useTranslation();
  const {guest, scan, maxCount} = result;
  const context = scanning.checkpoint.kind;
  const countLabel = t('scanner.result.admittedCount', {context});
  const remainingCount = maxCount - (scan.admittedCount ?? maxCount);
  const note = joinDetails(
    remainingCount > 0 && t('scanner.result.stillToCome', {context, count: remainingCount}),
    isOffline ? t('scanner.result.savedOffline') : t('scanner.result.saved'),
  );
  const undoButton = <UndoButton onPress={() => scanning.undoAdmission(result)} />;
  if (guest && scanning.purchases.length > 0) {
    const details = formatGuestDetails(guest, scanning.checkpoint);
    return (
      <>
        <BuyerRow
          name={guest.name}
          caption={scanning.isPassRepeated ? t('scanner.result.repeated') : details}
          isWarning={scanning.isPassRepeated}
          action={undoButton}
        />
        <Purchases checkIns={checkIns} orders={scanning.purchases} />
      </>
    );
  }
  return (
    <>
      <GuestSummary
        guest={guest}
        checkpoint={scanning.checkpoint}
        note={scanning.isPassRepeated ? t('scanner.result.repeated') : note}
        isWarning={scanning.isPassRepeated}
      />
      <View style={styles.corrections}>
        {undoButton}
        {maxCount > 1 && (
          <>
            <Text variant="caption" color="textOnDarkSecondary" align="right" style={styles.label}>
              {countLabel}
            </Text>
            <Stepper
              label={countLabel}
              value={scan.admittedCount ?? maxCount}
              min={1}
              max={maxCount}
              onChange={count => scanning.changeAdmittedCount(result, count)}
              isOnDark
            />
          </>
        )}
      </View>
    </>
  );
}

function DuplicateDetails({result, scanning, ...props}: ResultDetailsProps<DuplicateResult>) {
  const {t} = useTranslation();
  const {guestId, guest, firstScan, remainingCount} = result;
  const {kind} = scanning.checkpoint;
  const note = joinDetails(
    firstScan.checkerName &&
      t('scanner.result.scannedBy', {name: getFirstName(firstScan.checkerName)}),
    formatElapsedTime(firstScan.scannedAt, Date.parse(scanning.getCorrectedTime())),
  );
  return (
    <>
      <GuestSummary
        guest={guest}
        checkpoint={scanning.checkpoint}
        note={note}
        action={<UndoAllButton {...props} checkpoint={scanning.checkpoint} scannedId={guestId} />}
      />
      <Purchases checkIns={props.checkIns} orders={scanning.purchases} />
      {remainingCount > 0 && (
        <Button
          label={t('scanner.result.admitRemaining', {context: kind, count: remainingCount})}
          icon={Users}
          variant="outline"
          onPress={() => scanning.admitRemaining(guestId)}
        />
      )}
    </>
  );
}

function RefusedDetails({
  result,
  scanning,
  ...props
}: ResultDetailsProps<RevokedResult | IneligibleResult>) {
  const {t} = useTranslation();
  const {guest, reason, isCheckedIn} = result;
  const {kind} = scanning.checkpoint;

  function getNote() {
    if (isCheckedIn) {
      return t('scanner.result.revokedAfterCheckIn', {context: kind});
    }
    const titles = scanning.listInvitedSubEvents(guest).map(({title}) => title);
    return reason === 'not_invited' && titles.length > 0
      ? t('scanner.result.invitedTo', {titles: titles.join(', ')})
      : t('scanner.result.revokedAdvice', {context: kind});
  }

  return (
    <GuestSummary
      guest={guest}
      checkpoint={scanning.checkpoint}
      note={getNote()}
      action={
        isCheckedIn && (
          <UndoAllButton {...props} checkpoint={scanning.checkpoint} scannedId={guest.id} />
        )
      }
    />
  );
}

function OrderCodeDetails(props: PanelProps) {
  const {t} = useTranslation();
  const {orderCheckpoint} = props.checkIns.list;
  return (
    <>
      <Advice
        title={t('scanner.result.orderCodeTitle')}
        message={t('scanner.result.orderCodeAdvice')}
      />
      {orderCheckpoint ? (
        <SwitchCheckpointButton {...props} checkpoint={orderCheckpoint} />
      ) : (
        <Text color="textOnDarkSecondary">{t('scanner.orders.elsewhere')}</Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  corrections: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  label: {flex: 1},
});
