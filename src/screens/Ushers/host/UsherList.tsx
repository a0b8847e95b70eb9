import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {Avatar} from '../../../components/graphics/Avatar';
import {DividedRows} from '../../../components/layout/Divider';
import {ListRow} from '../../../components/lists/ListRow';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import {formatRecentTime} from '../../../utils/dates';
import {RemoveStaffDialog} from '../../Staff/RemoveStaffDialog';
import {getStaffName} from '../../Staff/StaffRow';

type Assignment = Schemas['StaffAssignment'];

/** The ushers under a heading for each of `gateNames`. */
export function UsherList({gateNames, ushers}: {gateNames: string[]; ushers: Assignment[]}) {
  const {t} = useTranslation();
  const [usherToRemove, setUsherToRemove] = useState<Assignment>();
  return (
    <View style={styles.list}>
      {gateNames.map(gateName => {
        const gateUshers = ushers.filter(usher => usher.responsibility === gateName);
        return (
          <View key={gateName} style={styles.gate}>
            <Text role="heading" variant="title">
              {t('ushers.add.atGate', {gateName})}
            </Text>
            {gateUshers.length === 0 && (
              <Text color="textSecondary">{t('ushers.add.noUshers')}</Text>
            )}
            <DividedRows>
              {gateUshers.reverse().map(usher => (
                <UsherRow key={usher.id} usher={usher} onRemove={() => setUsherToRemove(usher)} />
              ))}
            </DividedRows>
          </View>
        );
      })}
      {usherToRemove && (
        <RemoveStaffDialog member={usherToRemove} onClose={() => setUsherToRemove(undefined)} />
      )}
    </View>
  );
}

function UsherRow({usher, onRemove}: {usher: Assignment; onRemove: () => void}) {
  const {t} = useTranslation();
  const name = getStaffName(usher);
  return (
    <ListRow
      title={name}
      caption={usher.createdAt && t('ushers.joined', {time: formatRecentTime(usher.createdAt)})}
      avatar={<Avatar name={name} />}
      action={
        <Button
          label={t('common.remove')}
          accessibilityLabel={`${t('common.remove')} ${name}`}
          variant="outline"
          size="small"
          requiresNetwork
          onPress={onRemove}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 1, gap: spacing.md},
  gate: {gap: spacing.xs},
});
