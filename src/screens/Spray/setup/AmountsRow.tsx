import Banknote from 'lucide-react-native/icons/banknote';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {IconBadge} from '../../../components/graphics/IconBadge';
import {ListRow} from '../../../components/lists/ListRow';
import {formatNaira} from '../../../utils/money';
import {AmountsSheet} from './AmountsSheet';

export function AmountsRow({config}: {config: Schemas['SprayConfig']}) {
  const {t} = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconBadge icon={Banknote} />}
        title={t('spray.setup.presets')}
        caption={config.presetsKobo.map(formatNaira).join(', ')}
        hasChevron
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <AmountsSheet config={config} onClose={() => setIsEditing(false)} />}
    </>
  );
}
