import {FlashList} from '@shopify/flash-list';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Board} from '../../api/boardStream';
import {Divider} from '../../components/layout/Divider';
import {SegmentedControl} from '../../components/inputs/SegmentedControl';
import {EmptyState} from '../../components/states/EmptyState';
import {contentWidthStyle, screenPadding, spacing} from '../../constants/layout';
import {useCurrentTime} from '../../utils/useCurrentTime';
import {Confetti} from './Confetti';
import {GiftRow} from './GiftRow';
import type {GiftProps} from './HideGiftButton';
import {LatestGiftCard} from './LatestGiftCard';
import {Leaderboard} from './Leaderboard';
import {splitGifts, type GiftHighlight} from './useGiftHighlight';

const tabs = ['feed', 'leaderboard'] as const;
const clockIntervalMs = 30_000;

interface BoardListProps extends Pick<GiftProps, 'onToggleHidden'> {
  board: Board;
  highlight?: GiftHighlight;
  header: ReactNode;
}

function RowSeparator() {
  return <Divider isOnDark />;
}

/** The scrolling body of the board: `header`, then the live feed or the leaderboard. */
export function BoardList({board, highlight, header, onToggleHidden}: BoardListProps) {
  const {t} = useTranslation();
  const now = useCurrentTime(clockIntervalMs);
  const [tab, setTab] = useState<(typeof tabs)[number]>('feed');
  const {latestGift, feedGifts} = splitGifts(board.gifts, highlight);
  const leaderboard = tab === 'leaderboard' ? board.leaderboard : undefined;

  const feedHeader = latestGift ? (
    <LatestGiftCard
      gift={latestGift}
      highlight={highlight}
      now={now}
      onToggleHidden={onToggleHidden}
    />
  ) : (
    <EmptyState
      isOnDark
      illustration="gifts"
      title={t('board.noGiftsTitle')}
      message={t('board.noGiftsMessage')}
    />
  );

  return (
    <View style={styles.frame}>
      <FlashList
        data={leaderboard ? [] : feedGifts}
        keyExtractor={gift => gift.id}
        renderItem={({item}) => <GiftRow gift={item} now={now} onToggleHidden={onToggleHidden} />}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            {board.leaderboard && (
              <SegmentedControl
                isOnDark
                options={tabs.map(value => ({value, label: t(`board.${value}`)}))}
                value={tab}
                onChange={setTab}
              />
            )}
            {leaderboard ? <Leaderboard entries={leaderboard} /> : feedHeader}
          </View>
        }
        maintainVisibleContentPosition={{disabled: true}}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      <View style={styles.confettiArea}>{highlight && <Confetti key={highlight.gift.id} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {...contentWidthStyle, flex: 1},
  content: {paddingHorizontal: screenPadding},
  header: {gap: spacing.md, paddingVertical: spacing.sm},
  confettiArea: {position: 'absolute', width: '100%', aspectRatio: 1, pointerEvents: 'none'},
});
