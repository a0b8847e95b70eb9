import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsOnline} from '../../../api/connectivity';
import {useNoteStack} from '../../../api/sprays';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {IconButton} from '../../../components/buttons/IconButton';
import {Notice} from '../../../components/indicators/Notice';
import {Screen} from '../../../components/layout/Screen';
import {QueryScreen} from '../../../components/states/QueryScreen';
import {StatusChip} from '../../../components/indicators/StatusChip';
import {Text} from '../../../components/text/Text';
import {screenPadding, spacing} from '../../../constants/layout';
import {createEventTheme} from '../../../constants/themes';
import {useDevice} from '../../../context/services';
import type {ScreenProps} from '../../../navigation/types';
import {formatNaira} from '../../../utils/money';
import {useVoiceOverAnnouncement} from '../../../utils/useVoiceOverAnnouncement';
import {useNoteAnimations, type Offset} from './AnimatedNote';
import {NoteSwipeArea} from './NoteSwipeArea';
import {useThrownNotes} from './useThrownNotes';

type NoteStack = Schemas['NoteStack'];

export function ThrowNotesScreen({navigation, route}: ScreenProps<'ThrowNotes'>) {
  const {paymentId} = route.params;

  /** Also leaves the form that this spray came from. */
  function closeScreen() {
    const {routes} = navigation.getState();
    navigation.pop(routes[routes.length - 2]?.name === 'Spray' ? 2 : 1);
  }

  return (
    <QueryScreen query={useNoteStack(paymentId)}>
      {stack => (
        <ThrowNotes
          key={paymentId}
          paymentId={paymentId}
          stack={stack}
          onClose={closeScreen}
          onSprayAgain={publicSlug =>
            navigation.popTo('Spray', {publicSlug, previousPaymentId: paymentId})
          }
        />
      )}
    </QueryScreen>
  );
}

interface ThrowNotesProps {
  paymentId: string;
  stack: NoteStack;
  onClose: () => void;
  onSprayAgain: (publicSlug: string) => void;
}

function ThrowNotes({paymentId, stack, onClose, onSprayAgain}: ThrowNotesProps) {
  const {t} = useTranslation();
  const {Gradient} = useDevice();
  const {remainingCount, throwNotes} = useThrownNotes(paymentId, stack);
  const {animations, startAnimations, endAnimation} = useNoteAnimations();
  const {background, dark} = createEventTheme(stack.event.themeColor);
  const {publicSlug} = stack;

  function releaseNotes(count: number, start?: Offset) {
    throwNotes(count);
    startAnimations(count, start);
  }

  const footer = (
    <View style={styles.footer}>
      <StackSummary stack={stack} remainingCount={remainingCount} />
      {remainingCount > 0 && (
        <Button
          label={t('spray.notes.sprayAll')}
          icon={Sparkles}
          onPress={() => releaseNotes(remainingCount)}
        />
      )}
      {remainingCount === 0 && publicSlug !== undefined && (
        <Button
          label={t('spray.notes.sprayAgain')}
          icon={Sparkles}
          onPress={() => onSprayAgain(publicSlug)}
        />
      )}
    </View>
  );

  return (
    <Screen
      darkBackground={background}
      backdrop={<Gradient colors={[background, dark, background]} locations={[0, 0.65, 1]} />}
      header={
        <StackHeader
          paymentId={paymentId}
          stack={stack}
          isFinished={remainingCount === 0}
          onClose={onClose}
        />
      }
      footer={footer}>
      <NoteSwipeArea
        stack={stack}
        remainingCount={remainingCount}
        animations={animations}
        onThrow={start => releaseNotes(1, start)}
        onAnimationEnd={endAnimation}
      />
    </Screen>
  );
}

interface StackHeaderProps {
  paymentId: string;
  stack: NoteStack;
  isFinished: boolean;
  onClose: () => void;
}

function StackHeader({paymentId, stack, isFinished, onClose}: StackHeaderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <View style={styles.header}>
      <View style={styles.topRow}>
        <IconButton icon={X} label={t('common.close')} variant="onDark" onPress={onClose} />
        <View style={styles.paidChip}>
          <StatusChip
            tone="success"
            icon={Check}
            label={t('spray.notes.paid', {amount: formatNaira(stack.amountKobo)})}
          />
        </View>
        <IconButton
          icon={ReceiptText}
          label={t('checkout.receipt')}
          variant="onDark"
          onPress={() => navigation.navigate('Receipt', {paymentId})}
        />
      </View>
      <Text
        role="heading"
        variant="displayLarge"
        color="textOnDark"
        align="center"
        maxFontSizeMultiplier={1.3}>
        {t(isFinished ? 'spray.notes.finishedTitle' : 'spray.notes.title')}
      </Text>
      <Text
        variant="bodyLarge"
        color="textOnDarkSecondary"
        align="center"
        numberOfLines={4}
        maxFontSizeMultiplier={1.3}>
        {stack.displayName
          ? t('spray.notes.onBoard', {name: stack.displayName})
          : t('spray.notes.onBoardAnonymous')}
        {'\n'}
        {isFinished ? t('spray.notes.finished') : t('spray.notes.instruction')}
      </Text>
      {!isOnline && (
        <Notice
          tone="warning"
          icon={WifiOff}
          title={t('spray.notes.offline')}
          message={t('spray.notes.offlineHint')}
        />
      )}
    </View>
  );
}

function StackSummary({stack, remainingCount}: {stack: NoteStack; remainingCount: number}) {
  const {t} = useTranslation();
  const isRounded = stack.noteKobo * stack.noteCount !== stack.amountKobo;
  const countLabel =
    remainingCount > 0
      ? t('spray.notes.remaining', {remaining: remainingCount, total: stack.noteCount})
      : t('spray.notes.thrown', {total: stack.noteCount});
  useVoiceOverAnnouncement(countLabel);
  return (
    <View aria-live="polite" style={styles.summary}>
      <Text variant="title" color="textOnDark" maxFontSizeMultiplier={1.3}>
        {countLabel}
      </Text>
      <Text color="textOnDarkSecondary" maxFontSizeMultiplier={1.3}>
        {t(isRounded ? 'spray.notes.aboutEach' : 'spray.notes.each', {
          amount: formatNaira(stack.noteKobo),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.sm, paddingHorizontal: screenPadding},
  topRow: {minHeight: 56, flexDirection: 'row', alignItems: 'center'},
  paidChip: {flex: 1, flexDirection: 'row', justifyContent: 'center'},
  footer: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  summary: {flex: 1},
});
