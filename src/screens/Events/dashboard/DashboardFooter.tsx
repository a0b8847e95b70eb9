import {useNavigation} from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Send from 'lucide-react-native/icons/send';
import Store from 'lucide-react-native/icons/store';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, type ButtonProps} from '../../../components/buttons/Button';
import {spacing} from '../../../constants/layout';
import {useCurrentUser} from '../../../context/services';
import {useIsCompactWidth} from '../../../utils/useIsCompactWidth';
import {convertToValues} from '../form/eventValues';
import {useOpenDestination} from './destination';
import {listFeatures, type FeatureName} from './features';
import {isSetupPhase, type PartialDashboardState, type Phase} from './phase';

/** The feature that is the main button, and so has no tile. */
export const mainFeatureByPhase: Partial<Record<Phase, FeatureName>> = {
  noGuests: 'share',
  planning: 'share',
  eventDay: 'scanner',
};

interface DashboardFooterProps {
  state: PartialDashboardState;
  onPublish: () => void;
}

export function DashboardFooter(props: DashboardFooterProps) {
  const mainAction = useMainAction(props);
  const secondaryAction = useSecondaryAction(props.state);
  const isIconHidden = useIsCompactWidth() && secondaryAction !== undefined;
  return (
    <View style={styles.row}>
      {secondaryAction && (
        <Button {...secondaryAction} variant="outline" style={styles.secondary} />
      )}
      {mainAction && (
        <Button
          {...mainAction}
          icon={isIconHidden ? undefined : mainAction.icon}
          style={styles.main}
        />
      )}
    </View>
  );
}

function useMainAction({state, onPublish}: DashboardFooterProps): ButtonProps | undefined {
  const {t} = useTranslation();
  const {event, phase, dashboard} = state;
  const openDestination = useOpenDestination(event.id);
  const featureName = event.role === 'checker' ? 'scanner' : mainFeatureByPhase[phase];
  const feature = listFeatures(event, phase).find(({name}) => name === featureName);

  if (feature) {
    return {
      label: t(`dashboard.features.${feature.name}`),
      icon: feature.icon,
      onPress: () => openDestination(feature.destination),
    };
  }
  if (event.role === 'vendor_manager') {
    return {
      label: t('events.dashboard.openVendors'),
      icon: Store,
      onPress: () => openDestination({name: 'Vendors'}),
    };
  }
  if (phase === 'draft' && event.permissions.includes('manage_event')) {
    return {
      label: t('events.statusActions.publish.label'),
      icon: Send,
      requiresNetwork: true,
      onPress: onPublish,
    };
  }
  if (dashboard && dashboard.availableKobo > 0 && event.permissions.includes('manage_payouts')) {
    return {
      label: t('dashboard.withdraw'),
      icon: ArrowUpRight,
      onPress: () => openDestination({name: 'Wallet'}),
    };
  }
  return undefined;
}

function useSecondaryAction({event, phase}: PartialDashboardState): ButtonProps | undefined {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const user = useCurrentUser();
  const hostName = event.role === 'host' ? user.displayName : undefined;
  if (isSetupPhase(phase) && event.permissions.includes('manage_event')) {
    return {
      label: t('dashboard.preview'),
      onPress: () =>
        navigate('EventPreview', {
          values: convertToValues(event),
          subEvents: event.subEvents,
          hostName,
          isSaved: true,
        }),
    };
  }
  if (phase === 'eventDay' && event.permissions.includes('manage_gifts')) {
    return {
      label: t('dashboard.bigScreen'),
      onPress: () => navigate('BigScreen', {eventId: event.id}),
    };
  }
  return undefined;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm},
  secondary: {flexGrow: 1, maxWidth: '100%'},
  main: {flexGrow: 4, maxWidth: '100%'},
});
