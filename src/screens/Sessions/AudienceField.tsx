import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useGuestGroups} from '../../api/guests';
import type {SubEvent} from '../../api/subEvents';
import {useTicketSales} from '../../api/tickets';
import {FormPillField} from '../../components/forms/FormPillField';
import {SegmentedControl} from '../../components/inputs/SegmentedControl';
import {QueryState} from '../../components/states/QueryState';
import {Skeleton} from '../../components/states/Skeleton';
import {Text} from '../../components/text/Text';
import {minTouchSize, spacing} from '../../constants/layout';

export type AudienceValues = Pick<SubEvent, 'isForEveryone' | 'groupNames' | 'tierIds'>;

const scopes = ['everyone', 'chosen'] as const;

interface AudienceFieldProps {
  eventId: string;
  label: string;
  /** Shown while the audience is not everyone. */
  hint: string;
}

/** Edits the AudienceValues of the surrounding form. */
export function AudienceField({eventId, label, hint}: AudienceFieldProps) {
  const {t} = useTranslation();
  const {field} = useController<AudienceValues, 'isForEveryone'>({name: 'isForEveryone'});
  return (
    <View style={styles.field}>
      <Text weight="semibold">{label}</Text>
      <SegmentedControl
        options={scopes.map(value => ({value, label: t(`sessions.form.${value}`)}))}
        value={field.value ? 'everyone' : 'chosen'}
        onChange={scope => field.onChange(scope === 'everyone')}
      />
      {!field.value && (
        <>
          <GroupsAndTiers eventId={eventId} />
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        </>
      )}
    </View>
  );
}

function GroupsAndTiers({eventId}: {eventId: string}) {
  const {t} = useTranslation();
  const groupsQuery = useGuestGroups(eventId);
  const tiers = useTicketSales(eventId).data?.tiers ?? [];
  const chosenGroupNames = useController<AudienceValues, 'groupNames'>({name: 'groupNames'}).field
    .value;
  return (
    <>
      <QueryState query={groupsQuery} skeleton={<Skeleton height={minTouchSize} />}>
        {({groups}) => (
          <FormPillField
            name="groupNames"
            label={t('sessions.form.groups')}
            // A chosen group stays visible after its last guest has left it.
            options={[...new Set([...groups.map(group => group.name), ...chosenGroupNames])].map(
              name => ({
                value: name,
                label: name,
                count: groups.find(group => group.name === name)?.guestCount ?? 0,
              }),
            )}
          />
        )}
      </QueryState>
      <FormPillField
        name="tierIds"
        label={t('sessions.form.tiers')}
        options={tiers.map(tier => ({value: tier.id, label: tier.name, count: tier.sold}))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
});
