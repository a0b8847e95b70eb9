import {FlashList, type FlashListRef} from '@shopify/flash-list';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {HidingTarget} from '../../api/board';
import type {Board} from '../../api/boardStream';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {Divider} from '../../components/layout/Divider';
import {SegmentedControl} from '../../components/inputs/SegmentedControl';
import {EmptyState} from '../../components/states/EmptyState';
import {contentWidthStyle, screenPadding, spacing} from '../../constants/layout';
import {formatCount} from '../../utils/text';
import {useCurrentTime} from '../../utils/useCurrentTime';
import {Confetti} from './Confetti';
import {GiftRow} from './GiftRow';
import {HiddenNamesRow} from './HiddenNamesRow';
import {MovedRowDialog} from './HidingFeedback';
import {LatestGiftCard} from './LatestGiftCard';
import {Leaderboard} from './Leaderboard';
import type {GiftHighlight} from './useGiftHighlight';
import {useHeldRows, useRecentMove} from './useHeldRows';
import type {Hiding} from './useHiding';

type Gift = Schemas['BoardGift'];
type Tab = 'feed' | 'leaderboard';

const clockIntervalMs = 30_000;

interface BoardListProps {
  board: Board;
  highlight?: GiftHighlight;
  header: ReactNode;
  /** Absent for a user who cannot manage gifts. */
  hiding?: Hiding;
}

function RowSeparator() {
  return <Divider isOnDark />;
}

/** The scrolling body of the board: `header`, then the live feed or the leaderboard. */
export function BoardList({board, highlight, header, hiding}: BoardListProps) {
  const {t} = useTranslation();
  const now = useCurrentTime(clockIntervalMs);
  const listRef = useRef<FlashListRef<Gift>>(null);
  const [tab, setTab] = useState<Tab>('feed');
  const [targetToConfirm, setTargetToConfirm] = useState<HidingTarget>();
  const {latestGift, feedGifts, newGiftCount, ...rows} = useHeldRows({board, highlight});
  const leaderboard = tab === 'leaderboard' ? rows.leaderboard : undefined;
  const giftIds = latestGift ? [latestGift, ...feedGifts].map(gift => gift.id) : [];
  const hasJustMoved = useRecentMove(tab, leaderboard?.map(entry => entry.displayName) ?? giftIds);
  const {giftStyle} = board.settings;

  function requestHiding(target: HidingTarget) {
    if (hasJustMoved()) {
      setTargetToConfirm(target);
    } else {
      hiding?.hideTarget(target);
    }
  }

  function toggleGift({id, displayName, message, hidden}: Gift) {
    const target = {type: 'gift', giftId: id, displayName, message} as const;
    if (hidden) {
      hiding?.restoreTarget(target);
    } else {
      requestHiding(target);
    }
  }

  function selectTab(selectedTab: Tab) {
    setTab(selectedTab);
    rows.releaseRows();
  }

  function showNewGifts() {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
    rows.releaseRows();
  }

  /** Leaves the touch to the row under it. */
  function observeTouch() {
    rows.recordTouch();
    return false;
  }

  const giftProps = {giftStyle, now, onToggleHidden: hiding && toggleGift};
  const feedHeader = latestGift ? (
    <LatestGiftCard {...giftProps} gift={latestGift} highlight={rows.highlight} />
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
      <View style={styles.list} onStartShouldSetResponderCapture={observeTouch}>
        <FlashList
          ref={listRef}
          data={leaderboard ? [] : feedGifts}
          keyExtractor={gift => gift.id}
          renderItem={({item}) => <GiftRow {...giftProps} gift={item} />}
          ItemSeparatorComponent={RowSeparator}
          ListHeaderComponent={
            <View style={styles.header}>
              {header}
              {board.leaderboard && (
                <SegmentedControl<Tab>
                  isOnDark
                  options={[
                    {value: 'feed', label: t('board.feed')},
                    {value: 'leaderboard', label: t('board.leaderboard', {context: giftStyle})},
                  ]}
                  value={tab}
                  onChange={selectTab}
                />
              )}
              {leaderboard ? (
                <Leaderboard
                  entries={leaderboard}
                  onHideName={hiding && (displayName => requestHiding({type: 'name', displayName}))}
                />
              ) : (
                feedHeader
              )}
              {leaderboard && hiding && <HiddenNamesRow isOnDark eventId={hiding.eventId} />}
            </View>
          }
          onScroll={({nativeEvent}) => rows.recordScroll(nativeEvent.contentOffset.y)}
          maintainVisibleContentPosition={{disabled: true}}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.content}
        />
      </View>
      <View style={styles.confettiArea}>
        {rows.highlight && giftStyle === 'festive' && <Confetti key={rows.highlight.gift.id} />}
      </View>
      {newGiftCount > 0 && (
        <Button
          label={t('board.newGifts', {
            count: newGiftCount,
            formattedCount: formatCount(newGiftCount),
          })}
          icon={ArrowUp}
          size="small"
          onPress={showNewGifts}
          style={styles.newGifts}
        />
      )}
      {hiding && targetToConfirm && (
        <MovedRowDialog
          target={targetToConfirm}
          hiding={hiding}
          onClose={() => setTargetToConfirm(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {...contentWidthStyle, flex: 1},
  list: {flex: 1},
  content: {paddingHorizontal: screenPadding},
  header: {gap: spacing.md, paddingVertical: spacing.sm},
  confettiArea: {position: 'absolute', width: '100%', aspectRatio: 1, pointerEvents: 'none'},
  newGifts: {position: 'absolute', top: spacing.lg, alignSelf: 'center'},
});
