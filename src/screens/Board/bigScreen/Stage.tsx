import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Board} from '../../../api/boardStream';
import {Icon} from '../../../components/Icon';
import {Sparkle} from '../../../components/Sparkle';
import {Wordmark} from '../../../components/Wordmark';
import {splitGifts, type Arrival} from '../useArrival';
import {ClosedPanel, QrPanel} from './QrPanel';
import {StageFeed} from './StageFeed';
import {NoGiftsCard, StageGiftCard} from './StageGiftCard';
import {stageLayout} from './stageLayout';
import {StageLeaderboard} from './StageLeaderboard';
import {FundSummary, GiftSummary} from './StageSummary';
import {StageText} from './StageText';

const {margin, gap, qrPanelWidth, leaderboardWidth} = stageLayout;
const widthBesideQrPanel = stageLayout.width - 2 * margin - qrPanelWidth - gap;

interface StageProps {
  board: Board;
  arrival?: Arrival;
  isConnected: boolean;
  scale: number;
}

/** The content of the big screen. Its children are drawn above it, in design pixels. */
export function Stage({
  board,
  arrival,
  isConnected,
  scale,
  children,
}: PropsWithChildren<StageProps>) {
  const {t} = useTranslation();
  const {settings, fund, leaderboard} = board;
  const {latestGift, feedGifts} = splitGifts(board.gifts, arrival);
  const width = widthBesideQrPanel - (leaderboard ? leaderboardWidth + gap : 0);

  return (
    <View style={[styles.stage, {transform: [{scale}]}]}>
      <Sparkle size={36} color="accent" top={204} left={604} />
      <Sparkle size={22} color="primary" top={165} left={905} />
      <Sparkle size={28} color="accent" top={160} left={1326} />
      <Sparkle size={30} color="primary" top={155} left={1515} />
      <Sparkle size={24} color="accent" top={62} left={1558} />
      <View style={styles.header}>
        <StageText role="heading" isDisplay size={104} fitWidth={1500} style={styles.title}>
          {settings.title}
        </StageText>
        <Wordmark size={64} color="textOnDark" />
      </View>
      <View style={styles.columns}>
        {settings.isGiftingOpen ? (
          <QrPanel settings={settings} hasFund={fund !== undefined} />
        ) : (
          <ClosedPanel />
        )}
        <View style={{width}}>
          {fund ? (
            <FundSummary fund={fund} width={width} />
          ) : (
            <GiftSummary board={board} width={width} />
          )}
          {latestGift ? (
            <StageGiftCard
              gift={latestGift}
              arrival={arrival}
              width={width}
              maxMessageLineCount={fund ? 2 : 3}
            />
          ) : (
            <NoGiftsCard isGiftingOpen={settings.isGiftingOpen} />
          )}
          {feedGifts.length > 0 && <StageFeed gifts={feedGifts} />}
        </View>
        {leaderboard && <StageLeaderboard entries={leaderboard} />}
      </View>
      <View role="status" style={styles.footer}>
        {!isConnected && (
          <>
            <Icon icon={WifiOff} color="accent" size={32} />
            <StageText size={32} color="accent">
              {t('board.bigScreen.reconnecting')}
            </StageText>
          </>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    width: stageLayout.width,
    height: stageLayout.height,
    paddingTop: stageLayout.bandHeight,
    paddingHorizontal: margin,
  },
  header: {height: 152, flexDirection: 'row', alignItems: 'center', gap},
  title: {flex: 1},
  columns: {flex: 1, flexDirection: 'row', gap},
  footer: {height: 56, flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: 16},
});
