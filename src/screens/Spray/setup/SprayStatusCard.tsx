import CirclePause from 'lucide-react-native/icons/circle-pause';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {useTranslation} from 'react-i18next';
import {findRestriction} from '../../../api/eventActions';
import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/layout/Card';
import {Icon} from '../../../components/graphics/Icon';
import {ListRow} from '../../../components/lists/ListRow';
import {formatNaira} from '../../../utils/money';
import {formatCount} from '../../../utils/text';
import {SettingToggle} from './SettingToggle';

interface SprayStatusCardProps {
  config: Schemas['SprayConfig'];
  event: Schemas['Event'];
}

export function SprayStatusCard({config, event}: SprayStatusCardProps) {
  const {t} = useTranslation();
  const status = getSprayStatus(config.enabled, event);
  const context = config.giftStyle;
  const openIcon = context === 'calm' ? HandHeart : Sparkles;
  const titles = {
    on: t('spray.setup.status.on', {context}),
    paused: t('spray.setup.status.paused', {context}),
    draft: t('spray.setup.status.draft'),
    closed: t('spray.setup.status.closed'),
  };
  return (
    <Card variant={config.isOpen ? 'brand' : 'muted'} hasRows>
      <ListRow
        leading={<Icon icon={config.isOpen ? openIcon : CirclePause} color="textBrand" size={24} />}
        title={titles[status]}
        caption={t('spray.setup.total', {
          context,
          count: config.sprayCount,
          sprayCount: formatCount(config.sprayCount),
          amount: formatNaira(config.sprayTotalKobo),
        })}
        action={
          status !== 'closed' && (
            <SettingToggle
              config={config}
              setting="enabled"
              label={t('spray.setup.switch', {context})}
            />
          )
        }
      />
    </Card>
  );
}

function getSprayStatus(isEnabled: boolean, event: Schemas['Event']) {
  const restriction = findRestriction(event, 'spray');
  if (restriction && !restriction.isTemporary) {
    return 'closed';
  }
  if (!isEnabled) {
    return 'paused';
  }
  return restriction ? 'draft' : 'on';
}
