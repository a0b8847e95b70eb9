import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Board} from '../../../api/boardStream';
import {Icon} from '../../../components/graphics/Icon';
import {Wordmark} from '../../../components/graphics/Wordmark';
import {colors} from '../../../constants/colors';
import {createEventTheme} from '../../../constants/themes';
import {splitGifts, type GiftHighlight} from '../useGiftHighlight';
import {CanvasAccount} from './CanvasAccount';
import {CanvasFeed, computeFeedHeight, maxFeedRowCount} from './CanvasFeed';
import {CanvasFund} from './CanvasFund';
import {NoGiftsCard, CanvasGiftCard} from './CanvasGiftCard';
import {canvasLayout, computeFrames, hasFundLegend, type Frame} from './canvasLayout';
import {CanvasLeaderboard} from './CanvasLeaderboard';
import {GiftSummary, RoundSummary} from './CanvasSummary';
import {CanvasText} from './CanvasText';
import {FittedParagraph} from './FittedContent';
import {ClosedPanel, QrPanel} from './QrPanel';

interface BigScreenCanvasProps {
  board: Board;
  highlight?: GiftHighlight;
  isConnected: boolean;
  isLogoHidden: boolean;
  scale: number;
}

/** The content of the big screen. Its children are the falling notes, in design pixels. */
export function BigScreenCanvas({
  board,
  highlight,
  isConnected,
  isLogoHidden,
  scale,
  children,
}: PropsWithChildren<BigScreenCanvasProps>) {
  const {t} = useTranslation();
  const {settings, round, fund, leaderboard} = board;
  const frames = computeFrames(board);
  const isCalm = settings.giftStyle === 'calm';
  const calmPanel = isCalm && [
    styles.outlined,
    {backgroundColor: createEventTheme(settings.themeColor).background},
  ];

  return (
    <View style={[styles.canvas, {transform: [{scale}]}]}>
      <View style={[styles.header, isCalm && styles.calmHeader]}>
        <View style={styles.title}>
          <FittedParagraph role="heading" isDisplay size={76} height={104}>
            {settings.title}
          </FittedParagraph>
        </View>
        <View style={isLogoHidden && styles.transparent}>
          <Wordmark size={56} color="textOnDark" />
        </View>
      </View>
      <View style={[frames.qrPanel, styles.panel, styles.white]}>
        {settings.isGiftingOpen ? (
          <QrPanel settings={settings} hasFund={fund !== undefined} />
        ) : (
          <ClosedPanel reason={settings.restriction?.reason} />
        )}
      </View>
      {(round || !fund) && (
        <View style={[frames.summary, styles.panel, calmPanel]}>
          {round ? (
            <RoundSummary key={round.id} board={board} round={round} width={frames.summary.width} />
          ) : (
            <GiftSummary board={board} width={frames.summary.width} />
          )}
        </View>
      )}
      {fund && (
        <View style={[frames.fund, styles.panel, styles.translucent, calmPanel]}>
          <CanvasFund fund={fund} isCompact={round !== undefined} />
        </View>
      )}
      <CanvasGifts board={board} highlight={highlight} frame={frames.gifts} />
      {settings.transferAccount && (
        <View style={[frames.account, styles.panel, styles.white]}>
          <CanvasAccount account={settings.transferAccount} />
        </View>
      )}
      {leaderboard && (
        <View style={[frames.leaderboard, styles.panel, styles.translucent, calmPanel]}>
          <CanvasLeaderboard
            entries={leaderboard}
            giftStyle={settings.giftStyle}
            caption={hasFundLegend(fund) ? t('board.bigScreen.throughAriya') : undefined}
            isCompact={fund !== undefined}
            height={frames.leaderboard.height}
          />
        </View>
      )}
      <View role="status" style={styles.footer}>
        {!isConnected && (
          <>
            <Icon icon={WifiOff} color="accent" size={32} />
            <CanvasText size={32} color="accent">
              {t('board.bigScreen.reconnecting')}
            </CanvasText>
          </>
        )}
      </View>
      {!isCalm && <View style={[frames.notes, styles.notes]}>{children}</View>}
    </View>
  );
}

/** The latest gift and, where no other panel needs the height, the ones before it. */
function CanvasGifts({
  board,
  highlight,
  frame,
}: Pick<BigScreenCanvasProps, 'board' | 'highlight'> & {frame: Frame}) {
  const {settings, round, fund} = board;
  const {latestGift, feedGifts} = splitGifts(board.gifts, highlight);
  const hasFeed = settings.giftStyle === 'festive' && !round && !fund && !settings.transferAccount;
  const rows = hasFeed ? feedGifts.slice(0, maxFeedRowCount) : [];
  return (
    <View style={frame}>
      {latestGift ? (
        <CanvasGiftCard
          gift={latestGift}
          highlight={highlight}
          settings={settings}
          width={frame.width}
          height={frame.height - computeFeedHeight(rows.length)}
        />
      ) : (
        <NoGiftsCard settings={settings} />
      )}
      {rows.length > 0 && <CanvasFeed gifts={rows} />}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {position: 'absolute', width: canvasLayout.width, height: canvasLayout.height},
  header: {
    height: canvasLayout.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 40,
    marginTop: canvasLayout.bandHeight,
    marginHorizontal: canvasLayout.margin,
  },
  calmHeader: {marginTop: 30},
  title: {flex: 1},
  transparent: {opacity: 0},
  panel: {justifyContent: 'center', borderRadius: canvasLayout.radius, overflow: 'hidden'},
  white: {backgroundColor: colors.surface},
  translucent: {backgroundColor: colors.surfaceOnDark},
  outlined: {borderWidth: 2, borderColor: colors.borderOnDark},
  footer: {
    position: 'absolute',
    bottom: 0,
    left: 80,
    height: canvasLayout.margin,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  notes: {overflow: 'hidden', pointerEvents: 'none'},
});
