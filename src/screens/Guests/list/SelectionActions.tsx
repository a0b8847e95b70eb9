import Armchair from 'lucide-react-native/icons/armchair';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Printer from 'lucide-react-native/icons/printer';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsOnline} from '../../../api/connectivity';
import {useListGuestIds, type GuestCriteria} from '../../../api/guests';
import {Button} from '../../../components/buttons/Button';
import {Icon} from '../../../components/graphics/Icon';
import {Text} from '../../../components/text/Text';
import {Touchable} from '../../../components/buttons/Touchable';
import {colors, tones} from '../../../constants/colors';
import {radii, spacing} from '../../../constants/layout';
import type {GuestOverlay} from '../sheets/guestOverlay';
import type {GuestSelection} from './useGuestSelection';

const actions = [
  {name: 'send', icon: Send, tone: 'brand'},
  {name: 'table', icon: Armchair, tone: 'brand'},
  {name: 'session', icon: CalendarDays, tone: 'brand'},
  {name: 'print', icon: Printer, tone: 'brand'},
  {name: 'remove', icon: Trash, tone: 'error'},
] as const;

interface SelectionActionsProps {
  hasSubEvents: boolean;
  selection: GuestSelection;
  onOpen: (overlay: GuestOverlay) => void;
}

export function SelectionActions({hasSubEvents, selection, onOpen}: SelectionActionsProps) {
  const {t} = useTranslation();
  const isDisabled = !useIsOnline() || selection.guestIds.size === 0;
  return (
    <View style={[styles.actions, hasSubEvents && styles.denseActions]}>
      {actions
        .filter(({name}) => name !== 'session' || hasSubEvents)
        .map(({name, icon, tone}) => {
          const {foreground, background} = tones[isDisabled ? 'neutral' : tone];
          return (
            <Touchable
              key={name}
              disabled={isDisabled}
              onPress={() => onOpen({name, guestIds: [...selection.guestIds]})}
              style={[styles.action, {backgroundColor: colors[background]}]}>
              <Icon icon={icon} color={foreground} />
              <Text
                variant="caption"
                weight="semibold"
                color={foreground}
                maxFontSizeMultiplier={1.3}>
                {t(`guests.selection.${name}`)}
              </Text>
            </Touchable>
          );
        })}
    </View>
  );
}

interface SelectAllButtonProps {
  eventId: string;
  criteria: GuestCriteria;
  selection: GuestSelection;
}

/** Selects every guest that matches, including those on pages that are not loaded. */
export function SelectAllButton({eventId, criteria, selection}: SelectAllButtonProps) {
  const {t} = useTranslation();
  const listGuestIds = useListGuestIds(eventId);
  return (
    <Button
      label={t('guests.selection.selectAll')}
      variant="tonal"
      size="small"
      requiresNetwork
      isLoading={listGuestIds.isPending}
      onPress={() =>
        listGuestIds.mutate(criteria, {onSuccess: ({guestIds}) => selection.selectGuests(guestIds)})
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: spacing.sm},
  denseActions: {gap: spacing.xs},
  action: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});
