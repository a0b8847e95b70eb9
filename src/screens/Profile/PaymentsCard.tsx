import {useNavigation} from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {useTranslation} from 'react-i18next';
import {IconBadge} from '../../components/graphics/IconBadge';
import {Card} from '../../components/layout/Card';
import {ListRow} from '../../components/lists/ListRow';

export function PaymentsCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Card hasRows>
      <ListRow
        title={t('checkout.list.title')}
        caption={t('checkout.list.hint')}
        leading={<IconBadge icon={ReceiptText} />}
        hasChevron
        onPress={() => navigation.navigate('Payments')}
      />
    </Card>
  );
}
