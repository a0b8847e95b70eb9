import EyeOff from 'lucide-react-native/icons/eye-off';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {IconButton} from '../../components/buttons/IconButton';
import {DividedRows} from '../../components/layout/Divider';
import {ListRow} from '../../components/lists/ListRow';
import {EmptyState} from '../../components/states/EmptyState';
import {Text} from '../../components/text/Text';
import {formatNaira} from '../../utils/money';
import {RankBadge} from './RankBadge';

interface LeaderboardProps {
  entries: Schemas['LeaderboardEntry'][];
  /** Absent for a user who cannot manage gifts. */
  onHideName?: (displayName: string) => void;
}

/** A longer name needs the row's whole width, so its amount goes below it. */
const maxShortNameLength = 16;

export function Leaderboard({entries, onHideName}: LeaderboardProps) {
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
      {entries.map(({displayName, totalKobo}, index) => {
        const amount = totalKobo === undefined ? undefined : formatNaira(totalKobo);
        const isLong = displayName.length > maxShortNameLength;
        return (
          <ListRow
            key={displayName}
            isOnDark
            leading={<RankBadge rank={index + 1} size={36} fontSize={16} />}
            title={displayName}
            maxTitleLines={5}
            caption={isLong ? amount : undefined}
            captionColor="accent"
            action={
              onHideName && (
                <IconButton
                  icon={EyeOff}
                  label={t('board.hideName', {name: displayName})}
                  variant="onDark"
                  requiresNetwork
                  onPress={() => onHideName(displayName)}
                />
              )
            }
            trailing={
              amount !== undefined &&
              !isLong && (
                <Text variant="bodyLarge" weight="bold" color="accent" isNumeric>
                  {amount}
                </Text>
              )
            }
          />
        );
      })}
    </DividedRows>
  );
}
