import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import type {ButtonStateProps} from '../../../components/buttons/buttonAppearance';
import {Toggle} from '../../../components/inputs/Toggle';
import {DetailRow} from '../../../components/lists/DetailRow';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';

interface ApprovalRowProps extends ButtonStateProps {
  event: Schemas['Event'];
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A link's approval switch. The event's own approval overrides it. */
export function ApprovalRow({event, value, ...toggleProps}: ApprovalRowProps) {
  const {t} = useTranslation();
  const label = t('inviteLinks.limits.approval');
  return (
    <View>
      <DetailRow
        icon={UserRoundCheck}
        label={label}
        control={
          <Toggle
            {...toggleProps}
            label={label}
            value={value || event.requireApproval}
            isDisabled={event.requireApproval}
          />
        }
      />
      {event.requireApproval && (
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {t('inviteLinks.limits.eventApproval')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({note: {marginBottom: spacing.md}});
