import Globe from 'lucide-react-native/icons/globe';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/layout/Card';
import {DetailRow} from '../../../components/lists/DetailRow';
import {DividedRows} from '../../../components/layout/Divider';
import {FilterPill} from '../../../components/inputs/FilterPill';
import {Text} from '../../../components/text/Text';
import {Toggle} from '../../../components/inputs/Toggle';
import {spacing} from '../../../constants/layout';
import type {EventValues} from '../../../navigation/types';

const visibilities = ['private', 'public'] as const;

export function AccessCard() {
  const {t} = useTranslation();
  const {control} = useFormContext<EventValues>();
  const visibility = useController({control, name: 'visibility'}).field;
  const requireApproval = useController({control, name: 'requireApproval'}).field;
  const approvalLabel = t('events.form.requireApproval');

  const visibilityPills = (
    <View role="radiogroup" style={styles.pills}>
      {visibilities.map(value => (
        <FilterPill
          key={value}
          label={t(`events.form.${value}`)}
          isSelected={value === visibility.value}
          onPress={() => visibility.onChange(value)}
        />
      ))}
    </View>
  );
  return (
    <>
      <Card variant="muted" hasRows>
        <DividedRows>
          <DetailRow icon={Globe} label={t('events.form.visibility')} control={visibilityPills} />
          {/* Approval also applies to a private event's invite links, so it stays visible while it is on. */}
          {(visibility.value === 'public' || requireApproval.value) && (
            <DetailRow
              icon={UserRoundCheck}
              label={approvalLabel}
              control={
                <Toggle
                  label={approvalLabel}
                  value={requireApproval.value}
                  onChange={requireApproval.onChange}
                />
              }
            />
          )}
        </DividedRows>
      </Card>
      <Text variant="caption" color="textSecondary" align="center">
        {t(`events.form.visibilityHints.${visibility.value}`)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  pills: {flexDirection: 'row', gap: spacing.xs},
});
