import {useTranslation} from 'react-i18next';
import {isActionAllowed} from '../../api/eventActions';
import type {Schemas} from '../../api/types';
import {DividedRows} from '../../components/layout/Divider';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {ListRow} from '../../components/lists/ListRow';
import {Text} from '../../components/text/Text';
import {RoundNumber} from './RoundNumber';
import {StartRoundButton} from './StartRoundButton';

interface UpcomingRoundsProps {
  event: Schemas['Event'];
  /** Every round that is not removed, so that each upcoming one shows its position. */
  rounds: Schemas['Round'][];
  onEdit: () => void;
}

export function UpcomingRounds({event, rounds, onEdit}: UpcomingRoundsProps) {
  const {t} = useTranslation();
  const upcomingRounds = rounds.filter(round => !round.startedAt);
  return (
    <>
      <SectionHeader
        title={t('rounds.upNext')}
        action={{label: t('rounds.addOrEdit'), onPress: onEdit}}
      />
      <DividedRows>
        {upcomingRounds.length === 0 && (
          <Text color="textSecondary">{t('rounds.nothingNext')}</Text>
        )}
        {upcomingRounds.map((round, index) => (
          <ListRow
            key={round.id}
            avatar={<RoundNumber index={rounds.indexOf(round)} isNext={index === 0} />}
            title={round.title}
            caption={t(index === 0 ? 'rounds.next' : 'rounds.later')}
            action={
              isActionAllowed(event, 'spray') && (
                <StartRoundButton
                  eventId={event.id}
                  roundId={round.id}
                  label={t('rounds.start')}
                  accessibilityLabel={t('rounds.startLabel', {title: round.title})}
                  variant="tonal"
                  size="small"
                />
              )
            }
          />
        ))}
      </DividedRows>
    </>
  );
}
