import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {Avatar} from '../../components/graphics/Avatar';
import {AmountStatus} from '../../components/lists/AmountStatus';
import {ListRow} from '../../components/lists/ListRow';
import {formatNaira} from '../../utils/money';
import {joinDetails} from '../../utils/text';
import {
  describeDueDate,
  describeState,
  getStatusAmountKobo,
  hasFailedReminder,
} from './pledgeLabels';

export function PledgeRow({pledge}: {pledge: Schemas['Pledge']}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const needsAttention = pledge.status === 'open' && hasFailedReminder(pledge);
  return (
    <ListRow
      title={pledge.displayName}
      caption={joinDetails(
        needsAttention ? t('pledges.reminderFailed') : pledge.fundTitle,
        describeDueDate(pledge),
      )}
      captionColor={needsAttention ? 'error' : undefined}
      avatar={<Avatar name={pledge.displayName} />}
      trailing={
        <AmountStatus
          amount={formatNaira(getStatusAmountKobo(pledge))}
          {...describeState(pledge, 'amount')}
        />
      }
      onPress={() => navigation.navigate('Pledge', {eventId: pledge.eventId, pledgeId: pledge.id})}
    />
  );
}
