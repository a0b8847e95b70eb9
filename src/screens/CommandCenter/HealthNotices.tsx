import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../api/connectivity';
import type {Schemas} from '../../api/types';
import {EventStatusChip} from '../../components/indicators/EventStatusChip';
import {Notice} from '../../components/indicators/Notice';
import {formatRecentTime} from '../../utils/dates';
import {useIsCompactWidth} from '../../utils/useIsCompactWidth';
import {healthAppearances} from './healthAppearances';

interface HealthNoticesProps {
  report: Schemas['CommandCenter'];
  /** Whether the last poll failed. The server cannot report this about itself. */
  isUnreachable: boolean;
}

export function HealthNotices({report, isUnreachable}: HealthNoticesProps) {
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
  return report.healthIssues.map(({code, since, ...details}, index) => {
    const values = {...details, since: since && formatRecentTime(since)};
    return (
      <Notice
        key={index}
        {...appearance}
        title={t(`commandCenter.issues.${code}.title`, values)}
        message={t(`commandCenter.issues.${code}.advice`, values)}
        trailing={index === 0 && !isCompact && statusChip}
      />
    );
  });
}
