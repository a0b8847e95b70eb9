import {useNavigation} from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import {useTranslation} from 'react-i18next';
import {IconBadge} from '../../../components/graphics/IconBadge';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/lists/ListRow';

/** Opens the gate code scanner for a signed-in user, who never sees the sign-in screen's button. */
export function JoinGateCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Card hasRows>
      <ListRow
        title={t('ushers.scan.entry')}
        caption={t('ushers.scan.entryCaption')}
        leading={<IconBadge icon={ScanLine} />}
        hasChevron
        onPress={() => navigation.navigate('ScanGateCode')}
      />
    </Card>
  );
}
