import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsOnline} from '../../../api/connectivity';
import {useNoteStack} from '../../../api/sprays';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {Notice} from '../../../components/indicators/Notice';
import {Screen} from '../../../components/layout/Screen';
import {QueryScreen} from '../../../components/states/QueryScreen';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import {createEventTheme} from '../../../constants/themes';
import {useDevice} from '../../../context/services';
import type {ScreenProps} from '../../../navigation/types';
import {formatNaira} from '../../../utils/money';
import {useVoiceOverAnnouncement} from '../../../utils/useVoiceOverAnnouncement';
import {useNoteAnimations, type Offset} from './AnimatedNote';
import {CalmThanks} from './CalmThanks';
import {NoteSwipeArea} from './NoteSwipeArea';
import {PaidHeader, type PaidGiftProps} from './PaidHeader';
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
      {stack => {
        const Content = stack.event.giftStyle === 'calm' ? CalmThanks : ThrowNotes;
        return (
          <Content
            key={paymentId}
            paymentId={paymentId}
            stack={stack}
            onClose={closeScreen}
            onSprayAgain={publicSlug =>
              navigation.popTo('Spray', {publicSlug, previousPaymentId: paymentId})
            }
          />
        );
      }}
    </QueryScreen>
  );
}

function ThrowNotes({paymentId, stack, onClose, onSprayAgain}: PaidGiftProps) {
  const {t} = useTranslation();
  const {Gradient} = useDevice();
  const {remainingCount, throwNotes} = useThrownNotes(paymentId, stack);
  const {animations, startAnimations, endAnimation} = useNoteAnimations();
  const {background, dark} = createEventTheme(stack.event.themeColor);
  const isOnline = useIsOnline();
  const isFinished = remainingCount === 0;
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
      {isFinished && publicSlug !== undefined && (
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
        <PaidHeader
          paymentId={paymentId}
          stack={stack}
          title={t(isFinished ? 'spray.notes.finishedTitle' : 'spray.notes.title')}
          instruction={t(isFinished ? 'spray.notes.finished' : 'spray.notes.instruction')}
          onClose={onClose}>
          {!isOnline && (
            <Notice
              tone="warning"
              icon={WifiOff}
              title={t('spray.notes.offline')}
              message={t('spray.notes.offlineHint')}
            />
          )}
        </PaidHeader>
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
  footer: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  summary: {flex: 1},
});
