import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Board} from '../../../api/boardStream';
import {Icon} from '../../../components/graphics/Icon';
import {Sparkle} from '../../../components/graphics/Sparkle';
import {Wordmark} from '../../../components/graphics/Wordmark';
import {splitGifts, type GiftHighlight} from '../useGiftHighlight';
import {ClosedPanel, QrPanel} from './QrPanel';
import {CanvasFeed} from './CanvasFeed';
import {NoGiftsCard, CanvasGiftCard} from './CanvasGiftCard';
import {canvasLayout} from './canvasLayout';
import {CanvasLeaderboard} from './CanvasLeaderboard';
import {FundSummary, GiftSummary} from './CanvasSummary';
import {CanvasText} from './CanvasText';

const {margin, gap, qrPanelWidth, leaderboardWidth} = canvasLayout;
const widthBesideQrPanel = canvasLayout.width - 2 * margin - qrPanelWidth - gap;

interface BigScreenCanvasProps {
  board: Board;
  highlight?: GiftHighlight;
  isConnected: boolean;
  isLogoHidden: boolean;
  scale: number;
}

/** The content of the big screen. Its children are drawn above it, in design pixels. */
export function BigScreenCanvas({
  board,
  highlight,
  isConnected,
  isLogoHidden,
  scale,
  children,
}: PropsWithChildren<BigScreenCanvasProps>) {
  const {t} = useTranslation();
  const {settings, fund, leaderboard} = board;
  const {latestGift, feedGifts} = splitGifts(board.gifts, highlight);
  const width = widthBesideQrPanel - (leaderboard ? leaderboardWidth + gap : 0);

  return (
    <View style={[styles.canvas, {transform: [{scale}]}]}>
      <Sparkle size={36} color="accent" top={204} left={604} />
      <Sparkle size={22} color="primary" top={165} left={905} />
      <Sparkle size={28} color="accent" top={160} left={1326} />
      <Sparkle size={30} color="primary" top={155} left={1515} />
      <Sparkle size={24} color="accent" top={62} left={1558} />
      <View style={styles.header}>
        <CanvasText role="heading" isDisplay size={104} fitWidth={1500} style={styles.title}>
          {settings.title}
        </CanvasText>
        <View style={isLogoHidden && styles.transparent}>
          <Wordmark size={64} color="textOnDark" />
        </View>
      </View>
      <View style={styles.columns}>
        {settings.isGiftingOpen ? (
          <QrPanel settings={settings} hasFund={fund !== undefined} />
        ) : (
          <ClosedPanel reason={settings.restriction?.reason} />
        )}
        <View style={{width}}>
          {fund ? (
            <FundSummary fund={fund} width={width} />
          ) : (
            <GiftSummary board={board} width={width} />
          )}
          {latestGift ? (
            <CanvasGiftCard
              gift={latestGift}
              highlight={highlight}
              width={width}
              maxMessageLineCount={fund ? 2 : 3}
            />
          ) : (
            <NoGiftsCard isGiftingOpen={settings.isGiftingOpen} />
          )}
          {feedGifts.length > 0 && <CanvasFeed gifts={feedGifts} />}
        </View>
        {leaderboard && <CanvasLeaderboard entries={leaderboard} />}
      </View>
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
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    position: 'absolute',
    width: canvasLayout.width,
    height: canvasLayout.height,
    paddingTop: canvasLayout.bandHeight,
    paddingHorizontal: margin,
  },
  header: {height: 152, flexDirection: 'row', alignItems: 'center', gap},
  title: {flex: 1},
  transparent: {opacity: 0},
  columns: {flex: 1, flexDirection: 'row', gap},
  footer: {height: 56, flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: 16},
});
