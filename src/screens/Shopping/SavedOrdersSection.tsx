import {useTranslation} from 'react-i18next';
import {useBuyerOrder, useSavedOrders} from '../../api/shopping';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {isOrderOpen} from '../../db/savedOrders';
import {OwnOrderRow} from './OwnOrderRow';

/** The orders on this phone that are still to be paid or collected. */
export function SavedOrdersSection() {
  const {t} = useTranslation();
  const openOrders = useSavedOrders()
    .map(({copy}) => copy.order)
    .filter(isOrderOpen);
  if (openOrders.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('shopping.yourOrders')} />
      {openOrders.map(({token}) => (
        <SavedOrderRow key={token} token={token} />
      ))}
    </>
  );
}

function SavedOrderRow({token}: {token: string}) {
  const {data} = useBuyerOrder({token});
  return data && <OwnOrderRow order={data.order} eventTitle={data.eventTitle} />;
}
