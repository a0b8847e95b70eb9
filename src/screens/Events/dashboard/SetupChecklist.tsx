import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/layout/Card';
import {Icon} from '../../../components/graphics/Icon';
import {SelectionMark} from '../../../components/inputs/SelectionMark';
import {Text} from '../../../components/text/Text';
import {Touchable} from '../../../components/buttons/Touchable';
import {minTouchSize, spacing} from '../../../constants/layout';

export function SetupChecklist({
  event,
  dashboard,
}: {
  event: Schemas['Event'];
  dashboard: Schemas['Dashboard'];
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const allSteps = [
    {
      name: 'venue',
      isDone: (event.subEvents ?? [event]).every(({venue}) => venue !== ''),
      routeName: event.subEvents ? 'Sessions' : 'EditEvent',
    },
    {name: 'guests', isDone: dashboard.guests.all > 0, routeName: 'Guests'},
    {name: 'checker', isDone: dashboard.checkerCount > 0, routeName: 'Staff'},
    {name: 'bankAccount', isDone: dashboard.hasBankAccount, routeName: 'Wallet'},
  ] as const;
  const steps = allSteps.filter(
    ({name}) => name !== 'bankAccount' || event.permissions.includes('manage_payouts'),
  );
  const doneCount = steps.filter(step => step.isDone).length;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" variant="title" style={styles.fill}>
          {t('dashboard.checklist.title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('dashboard.checklist.progress', {doneCount, stepCount: steps.length})}
        </Text>
      </View>
      {steps.map(({name, isDone, routeName}) => {
        const step = t(`dashboard.checklist.${name}`);
        return (
          <Touchable
            key={name}
            aria-label={isDone ? t('dashboard.checklist.done', {step}) : step}
            onPress={() => navigation.navigate(routeName, {eventId: event.id})}
            style={styles.step}>
            <SelectionMark isSelected={isDone} />
            <Text
              weight="medium"
              color={isDone ? 'textSecondary' : 'textPrimary'}
              style={[styles.fill, isDone && styles.doneText]}>
              {step}
            </Text>
            <Icon icon={ChevronRight} color="textSecondary" size={16} />
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: spacing.xs},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs},
  step: {minHeight: minTouchSize, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  fill: {flex: 1},
  doneText: {textDecorationLine: 'line-through'},
});
