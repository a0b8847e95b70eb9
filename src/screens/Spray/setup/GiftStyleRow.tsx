import HandHeart from 'lucide-react-native/icons/hand-heart';
import {useTranslation} from 'react-i18next';
import {useUpdateSprayConfig} from '../../../api/sprays';
import type {Schemas} from '../../../api/types';
import {IconBadge} from '../../../components/graphics/IconBadge';
import {Toggle} from '../../../components/inputs/Toggle';
import {ListRow} from '../../../components/lists/ListRow';

export function GiftStyleRow({config}: {config: Schemas['SprayConfig']}) {
  const {t} = useTranslation();
  const updateConfig = useUpdateSprayConfig(config.eventId);
  return (
    <ListRow
      leading={<IconBadge icon={HandHeart} />}
      title={t('spray.setup.calmStyle')}
      caption={t('spray.setup.calmStyleHint')}
      action={
        <Toggle
          label={t('spray.setup.calmStyle')}
          value={config.giftStyle === 'calm'}
          requiresNetwork
          isLoading={updateConfig.isPending}
          onChange={isCalm => updateConfig.mutate({giftStyle: isCalm ? 'calm' : 'festive'})}
        />
      }
    />
  );
}
