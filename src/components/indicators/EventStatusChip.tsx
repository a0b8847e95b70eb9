import Radio from 'lucide-react-native/icons/radio';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import type {Tone} from '../../constants/colors';
import {StatusChip} from './StatusChip';

const statusTones: Record<Schemas['EventStatus'], Tone> = {
  draft: 'neutral',
  published: 'success',
  live: 'live',
  ended: 'neutral',
  cancelled: 'error',
};

export function EventStatusChip({status}: {status: Schemas['EventStatus']}) {
  const {t} = useTranslation();
  return (
    <StatusChip
      label={t(`events.statuses.${status}`)}
      tone={statusTones[status]}
      icon={status === 'live' ? Radio : undefined}
    />
  );
}
