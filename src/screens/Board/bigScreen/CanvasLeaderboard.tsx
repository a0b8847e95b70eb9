import Crown from 'lucide-react-native/icons/crown';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {Icon} from '../../../components/graphics/Icon';
import {colors} from '../../../constants/colors';
import {formatNaira} from '../../../utils/money';
import {RankBadge} from '../RankBadge';
import {canvasLayout} from './canvasLayout';
import {CanvasText} from './CanvasText';

type Entry = Schemas['LeaderboardEntry'];

const ranks = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

export const CanvasLeaderboard = memo(function CanvasLeaderboardView({
  entries,
}: {
  entries: Entry[];
}) {
  const {t} = useTranslation();
  return (
    <View style={styles.panel}>
      <View style={styles.heading}>
        <Icon icon={Crown} color="accent" size={44} />
        <CanvasText role="heading" isDisplay size={59}>
          {t('board.leaderboard')}
        </CanvasText>
      </View>
      {ranks.map(rank => (
        <LeaderboardRow key={rank} rank={rank} entry={entries[rank - 1]} />
      ))}
    </View>
  );
});

function LeaderboardRow({rank, entry}: {rank: number; entry?: Entry}) {
  const badge = <RankBadge rank={rank} size={50} fontSize={32} />;
  if (!entry) {
    return (
      <View aria-hidden style={[styles.row, styles.emptyRow]}>
        {badge}
        <View style={styles.emptyLine} />
      </View>
    );
  }
  const isLeader = rank === 1;
  return (
    <View style={[styles.row, isLeader && styles.leaderRow]}>
      {badge}
      <CanvasText size={34} color={isLeader ? 'textPrimary' : 'textOnDark'} style={styles.name}>
        {entry.displayName}
      </CanvasText>
      {entry.totalKobo !== undefined && (
        <CanvasText size={34} weight="bold" color={isLeader ? 'textPrimary' : 'accent'} isNumeric>
          {formatNaira(entry.totalKobo)}
        </CanvasText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: canvasLayout.leaderboardWidth,
    paddingHorizontal: 16,
    paddingTop: 14,
    borderRadius: canvasLayout.radius,
    backgroundColor: colors.surfaceOnDark,
  },
  heading: {height: 86, flexDirection: 'row', alignItems: 'center', gap: 18, paddingLeft: 14},
  row: {
    height: 70,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingLeft: 12,
    paddingRight: 16,
  },
  leaderRow: {borderRadius: 22, backgroundColor: colors.accentSubtle},
  emptyRow: {opacity: 0.45},
  emptyLine: {flex: 1, height: 3, backgroundColor: colors.borderButtonOnDark},
  name: {flex: 1},
});
