import Armchair from 'lucide-react-native/icons/armchair';
import UsersRound from 'lucide-react-native/icons/users-round';
import {useTranslation} from 'react-i18next';
import {useUpdateInviteLink} from '../../../api/inviteLinks';
import {Card} from '../../../components/layout/Card';
import {DividedRows} from '../../../components/layout/Divider';
import {DetailRow} from '../../../components/lists/DetailRow';
import {Text} from '../../../components/text/Text';
import {ApprovalRow} from './ApprovalRow';
import {describePartyLimit, describeSeatLimit} from './linkLabels';
import type {LinkProps} from './linkProps';

export function LimitsCard({event, link, onOpenOverlay}: LinkProps) {
  const {t} = useTranslation();
  const updateLink = useUpdateInviteLink(link);
  const editLink = () => onOpenOverlay('edit', link);
  return (
    <Card variant="muted" hasRows>
      <DividedRows>
        <DetailRow
          icon={Armchair}
          label={t('inviteLinks.limits.seatLimit')}
          control={<Text weight="semibold">{describeSeatLimit(link.seatLimit)}</Text>}
          onPress={editLink}
        />
        <DetailRow
          icon={UsersRound}
          label={t('inviteLinks.limits.partyLimit')}
          control={<Text weight="semibold">{describePartyLimit(link.maxPartySize)}</Text>}
          onPress={editLink}
        />
        <ApprovalRow
          event={event}
          value={link.requireApproval}
          requiresNetwork
          isLoading={updateLink.isPending}
          onChange={requireApproval => updateLink.mutate({requireApproval})}
        />
      </DividedRows>
    </Card>
  );
}
