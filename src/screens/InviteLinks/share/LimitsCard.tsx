import Armchair from 'lucide-react-native/icons/armchair';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UsersRound from 'lucide-react-native/icons/users-round';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useUpdateInviteLink} from '../../../api/inviteLinks';
import {Icon} from '../../../components/graphics/Icon';
import {Card} from '../../../components/layout/Card';
import {DividedRows} from '../../../components/layout/Divider';
import {DetailRow} from '../../../components/lists/DetailRow';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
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
          control={<EditableValue value={describeSeatLimit(link.seatLimit)} />}
          onPress={editLink}
        />
        <DetailRow
          icon={UsersRound}
          label={t('inviteLinks.limits.partyLimit')}
          control={<EditableValue value={describePartyLimit(link.maxPartySize)} />}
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

function EditableValue({value}: {value: string}) {
  return (
    <View style={styles.value}>
      <Text weight="semibold">{value}</Text>
      <Icon icon={ChevronRight} color="textSecondary" size={16} />
    </View>
  );
}

const styles = StyleSheet.create({
  value: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
