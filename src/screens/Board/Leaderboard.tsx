import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {DividedRows} from '../../components/layout/Divider';
import {ListRow} from '../../components/lists/ListRow';
import {EmptyState} from '../../components/states/EmptyState';
import {Text} from '../../components/text/Text';
import {formatNaira} from '../../utils/money';
import {RankBadge} from './RankBadge';

export function Leaderboard({entries}: {entries: Schemas['LeaderboardEntry'][]}) {
  const {t} = useTranslation();
  if (entries.length === 0) {
    return (
      <EmptyState
        isOnDark
        illustration="gifts"
        title={t('board.noLeadersTitle')}
        message={t('board.noLeadersMessage')}
      />
    );
  }
  return (
    <DividedRows isOnDark>
      {entries.map(({displayName, totalKobo}, index) => (
        <ListRow
          key={displayName}
          isOnDark
          leading={<RankBadge rank={index + 1} size={36} fontSize={16} />}
          title={displayName}
          trailing={
            totalKobo !== undefined && (
              <Text variant="bodyLarge" weight="bold" color="accent" isNumeric>
                {formatNaira(totalKobo)}
              </Text>
            )
          }
        />
      ))}
    </DividedRows>
  );
}
