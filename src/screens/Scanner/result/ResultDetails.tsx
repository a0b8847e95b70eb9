import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/buttons/Button';
import {IconButton} from '../../../components/buttons/IconButton';
import {Stepper} from '../../../components/inputs/Stepper';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import type {CheckpointKind} from '../../../db/checkpoint';
import type {
  AdmittedResult,
  DuplicateResult,
  IneligibleResult,
  RevokedResult,
} from '../../../sync/scanResult';
import {formatElapsedTime} from '../../../utils/dates';
import {getFirstName, joinDetails} from '../../../utils/text';
import type {Scanning} from '../useScanning';
import {GuestSummary} from './GuestSummary';
import type {ShownResult} from './resultAppearance';

export interface ResultDetailsProps<Result = ShownResult> {
  result: Result;
  scanning: Scanning;
  isOffline: boolean;
  /** Absent for a user who can undo only their own scans. */
  onUndoCheckIn?: (guestId: string) => void;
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
    case 'not_saved':
      return (
        <Advice
          title={t('scanner.result.notSavedTitle')}
          message={t('scanner.result.notSavedAdvice')}
        />
      );
    case 'foreign_link':
      return (
        <Advice
          title={t('scanner.link.otherEventTitle')}
          message={t('scanner.link.otherEventAdvice')}
        />
      );
  }
}

function AdmittedDetails({result, scanning, isOffline}: ResultDetailsProps<AdmittedResult>) {
  const {t} = useTranslation();
  const {guest, scan, maxCount} = result;
  const context = scanning.checkpoint.kind;
  const countLabel = t('scanner.result.admittedCount', {context});
  const remainingCount = maxCount - (scan.admittedCount ?? maxCount);
  const note = joinDetails(
    remainingCount > 0 && t('scanner.result.stillToCome', {context, count: remainingCount}),
    isOffline ? t('scanner.result.savedOffline') : t('scanner.result.saved'),
  );
  return (
    <>
      <GuestSummary
        guest={guest}
        checkpoint={scanning.checkpoint}
        note={scanning.isPassRepeated ? t('scanner.result.repeated') : note}
        isWarning={scanning.isPassRepeated}
      />
      <View style={styles.corrections}>
        <Button
          label={t('scanner.undo')}
          icon={Undo2}
          variant="onDark"
          size="small"
          onPress={() => scanning.undoAdmission(result)}
        />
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

function DuplicateDetails({result, scanning, onUndoCheckIn}: ResultDetailsProps<DuplicateResult>) {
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
        action={
          onUndoCheckIn && <UndoCheckInButton kind={kind} onPress={() => onUndoCheckIn(guestId)} />
        }
      />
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
  onUndoCheckIn,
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
        isCheckedIn &&
        onUndoCheckIn && <UndoCheckInButton kind={kind} onPress={() => onUndoCheckIn(guest.id)} />
      }
    />
  );
}

function UndoCheckInButton({kind, onPress}: {kind: CheckpointKind; onPress: () => void}) {
  const {t} = useTranslation();
  return (
    <IconButton
      icon={Undo2}
      label={t('scanner.undoCheckIn.label', {context: kind})}
      variant="onDark"
      onPress={onPress}
    />
  );
}

function Advice({title, message}: {title: string; message: string}) {
  return (
    <View style={styles.advice}>
      <Text variant="title" color="textOnDark">
        {title}
      </Text>
      <Text variant="bodyLarge" color="textOnDarkSecondary">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  corrections: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  label: {flex: 1},
  advice: {gap: spacing.xs, paddingVertical: spacing.xs},
});
