import Check from 'lucide-react-native/icons/check';
import Gift from 'lucide-react-native/icons/gift';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {IconBadge} from '../../components/graphics/IconBadge';
import {Card} from '../../components/layout/Card';
import {DividedRows} from '../../components/layout/Divider';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {AmountStatus} from '../../components/lists/AmountStatus';
import {ListRow} from '../../components/lists/ListRow';
import {Text} from '../../components/text/Text';
import {formatRecentTime} from '../../utils/dates';
import {formatNaira} from '../../utils/money';
import {joinDetails} from '../../utils/text';
import {FinishedRoundSheet} from './FinishedRoundSheet';
import {formatGiftCount, formatNet} from './roundLabels';

/** Returns the rounds that have ended, the latest first. */
function listFinishedRounds(rounds: Schemas['Round'][]) {
  return rounds
    .flatMap(({startedAt, ...round}) => (startedAt && !round.isActive ? {...round, startedAt} : []))
    .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt));
}

export function RoundTotals({event, page}: {event: Schemas['Event']; page: Schemas['RoundPage']}) {
  const {t} = useTranslation();
  const [openRoundId, setOpenRoundId] = useState<string>();
  const finishedRounds = listFinishedRounds(page.items);
  const openRound = page.items.find(round => round.id === openRoundId);
  return (
    <>
      <SectionHeader title={t(finishedRounds.length > 0 ? 'rounds.finished' : 'rounds.totals')} />
      <DividedRows>
        {finishedRounds.map(round => (
          <ListRow
            key={round.id}
            avatar={<IconBadge icon={Check} tone={round.isRemoved ? 'neutral' : 'success'} />}
            title={round.title}
            caption={joinDetails(
              formatGiftCount(round),
              round.isRemoved ? t('rounds.removed') : formatRecentTime(round.startedAt),
            )}
            trailing={<GrossAndNet total={round} />}
            onPress={() => setOpenRoundId(round.id)}
          />
        ))}
        <ListRow
          avatar={<IconBadge icon={Gift} tone="neutral" />}
          title={t('rounds.outside')}
          caption={formatGiftCount(page.outsideRounds)}
          trailing={<GrossAndNet total={page.outsideRounds} />}
        />
      </DividedRows>
      <Card variant="brand" hasRows>
        <ListRow
          title={t('rounds.eventTotal')}
          caption={formatGiftCount(page.eventTotal)}
          trailing={<GrossAndNet total={page.eventTotal} />}
        />
      </Card>
      <Text variant="caption" color="textSecondary">
        {t('rounds.netNote')}
      </Text>
      {openRound && (
        <FinishedRoundSheet
          event={event}
          round={openRound}
          onClose={() => setOpenRoundId(undefined)}
        />
      )}
    </>
  );
}

function GrossAndNet({total}: {total: Schemas['RoundTotal']}) {
  return (
    <AmountStatus amount={formatNaira(total.totalKobo)} label={formatNet(total)} tone="neutral" />
  );
}
