import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../api/connectivity';
import type {Schemas} from '../../api/types';
import {IconButton} from '../../components/buttons/IconButton';
import {EventStatusChip} from '../../components/indicators/EventStatusChip';
import {Notice} from '../../components/indicators/Notice';
import {formatRecentTime} from '../../utils/dates';
import {useIsCompactWidth} from '../../utils/useIsCompactWidth';
import {healthAppearances} from './healthAppearances';

interface HealthNoticesProps {
  report: Schemas['CommandCenter'];
  /** Whether the last poll failed. The server cannot report this about itself. */
  isUnreachable: boolean;
  onDismiss: (deviceId: string) => void;
}

export function HealthNotices({report, isUnreachable, onDismiss}: HealthNoticesProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const isCompact = useIsCompactWidth();
  const appearance = healthAppearances[report.health];
  const statusChip = <EventStatusChip status={report.status} />;

  if (isUnreachable || !isOnline) {
    return (
      <Notice
        {...healthAppearances.red}
        title={t('commandCenter.issues.unreachable.title')}
        message={t('commandCenter.issues.unreachable.advice')}
      />
    );
  }
  if (report.health === 'green') {
    return (
      <Notice
        {...appearance}
        title={t('commandCenter.healthy.title')}
        message={t('commandCenter.healthy.advice')}
        trailing={statusChip}
      />
    );
  }
  return report.healthIssues.map((issue, index) => {
    const {code, since, deviceId} = issue;
    const values = {...issue, since: since && formatRecentTime(since)};
    const dismissButton = deviceId && (
      <IconButton
        icon={X}
        label={t('commandCenter.dismissal.label', values)}
        onPress={() => onDismiss(deviceId)}
      />
    );
    return (
      <Notice
        key={deviceId ?? code}
        {...appearance}
        title={t(`commandCenter.issues.${code}.title`, values)}
        message={t(`commandCenter.issues.${code}.advice`, values)}
        trailing={dismissButton || (index === 0 && !isCompact && statusChip)}
      />
    );
  });
}
