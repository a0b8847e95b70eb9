import Crown from 'lucide-react-native/icons/crown';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {Icon} from '../../../components/graphics/Icon';
import {colors} from '../../../constants/colors';
import {formatNaira} from '../../../utils/money';
import {RankBadge} from '../RankBadge';
import {CanvasText, labelProps} from './CanvasText';
import {FittedContent} from './FittedContent';

type Entry = Schemas['LeaderboardEntry'];

interface RowLayout {
  size: number;
  /** An inline amount follows the last word of its name, which can then use the whole width. */
  isInline: boolean;
}

const rowCount = 10;
const badgeSizes = {regular: {size: 46, fontSize: 32}, compact: {size: 33, fontSize: 24}};
const headingHeight = 82;
const bottomPadding = 14;
const layouts: RowLayout[] = [
  ...[32, 30].map(size => ({size, isInline: false})),
  ...[32, 30, 28, 26, 24, 22, 20, 16, 14].map(size => ({size, isInline: true})),
];

interface CanvasLeaderboardProps {
  entries: Entry[];
  giftStyle: Schemas['GiftStyle'];
  caption?: string;
  /** Below a fund, smaller badges let every row fit. */
  isCompact: boolean;
  height: number;
}

export const CanvasLeaderboard = memo(function CanvasLeaderboardView({
  entries,
  giftStyle,
  caption,
  isCompact,
  height,
}: CanvasLeaderboardProps) {
  const {t} = useTranslation();
  return (
    <View style={styles.panel}>
      <View style={styles.heading}>
        <Icon icon={giftStyle === 'calm' ? HandHeart : Crown} color="accent" size={42} />
        <CanvasText role="heading" isDisplay size={54}>
          {t('board.leaderboard', {context: giftStyle})}
        </CanvasText>
        {caption ? (
          <CanvasText
            {...labelProps}
            size={24}
            lineHeight={26}
            align="right"
            style={styles.caption}>
            {caption}
          </CanvasText>
        ) : null}
      </View>
      <FittedContent
        key={JSON.stringify([entries, height])}
        height={height - headingHeight - bottomPadding}
        layouts={layouts}>
        {layout =>
          Array.from({length: rowCount}, (_, index) => (
            <LeaderboardRow
              key={index}
              rank={index + 1}
              entry={entries[index]}
              layout={layout}
              isCompact={isCompact}
            />
          ))
        }
      </FittedContent>
    </View>
  );
});

interface LeaderboardRowProps {
  rank: number;
  entry?: Entry;
  layout: RowLayout;
  isCompact: boolean;
}

function LeaderboardRow({rank, entry, layout, isCompact}: LeaderboardRowProps) {
  const isLeader = rank === 1;
  return (
    <View
      aria-hidden={!entry}
      style={[styles.row, entry ? isLeader && styles.leaderRow : styles.emptyRow]}>
      <RankBadge rank={rank} {...badgeSizes[isCompact ? 'compact' : 'regular']} />
      {entry ? (
        <EntryTexts entry={entry} isLeader={isLeader} {...layout} />
      ) : (
        <View style={styles.emptyLine} />
      )}
    </View>
  );
}

function EntryTexts({
  entry,
  isLeader,
  size,
  isInline,
}: RowLayout & {entry: Entry; isLeader: boolean}) {
  const {displayName, honorific = '', totalKobo} = entry;
  const sizeProps = {size, lineHeight: size * 1.12};
  const amount = totalKobo !== undefined && (
    <CanvasText {...sizeProps} weight="bold" color={isLeader ? 'textPrimary' : 'accent'} isNumeric>
      {formatNaira(totalKobo)}
    </CanvasText>
  );
  return (
    <>
      <CanvasText
        {...sizeProps}
        color={isLeader ? 'textPrimary' : 'textOnDark'}
        style={styles.name}>
        {honorific ? (
          <CanvasText
            {...sizeProps}
            weight="medium"
            color={isLeader ? 'textSecondary' : 'textOnDarkSecondary'}>
            {honorific + (isInline ? ' ' : '\n')}
          </CanvasText>
        ) : null}
        {displayName.slice(honorific.length).trim()}
        {isInline && <> {amount}</>}
      </CanvasText>
      {!isInline && amount}
    </>
  );
}

const styles = StyleSheet.create({
  caption: {width: 110, marginLeft: 'auto', paddingRight: 12},
  panel: {paddingHorizontal: 12, paddingBottom: bottomPadding},
  heading: {
    height: headingHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingLeft: 14,
  },
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 2,
    paddingHorizontal: 12,
  },
  leaderRow: {borderRadius: 20, backgroundColor: colors.accentSubtle},
  emptyRow: {opacity: 0.45},
  emptyLine: {flex: 1, height: 3, backgroundColor: colors.borderButtonOnDark},
  name: {flex: 1},
});
