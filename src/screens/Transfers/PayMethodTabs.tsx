import {useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {SegmentedControl} from '../../components/inputs/SegmentedControl';
import {TransferInstructions} from './TransferInstructions';

/** The giver's choice between the checkout and a transfer. Without `account`, it is the checkout. */
export function usePayMethod(account: Schemas['TransferDetails'] | undefined) {
  const [method, setMethod] = useState<Schemas['GiftMethod']>('checkout');
  return {account, isCheckout: !account || method === 'checkout', method, setMethod};
}

interface PayMethodTabsProps {
  payMethod: ReturnType<typeof usePayMethod>;
  /** The fund that the giver has opened, if any. */
  fundId?: string;
}

/** Shows `children`, the checkout's fields, or the event's account in their place. */
export function PayMethodTabs({
  payMethod: {account, isCheckout, method, setMethod},
  fundId,
  children,
}: PropsWithChildren<PayMethodTabsProps>) {
  const {t} = useTranslation();
  return (
    <>
      {account && (
        <SegmentedControl
          options={[
            {value: 'checkout', label: t('transfers.guest.payHere')},
            {value: 'bank_transfer', label: t('transfers.guest.bankTransfer')},
          ]}
          value={method}
          onChange={setMethod}
        />
      )}
      {account && !isCheckout && <TransferInstructions account={account} fundId={fundId} />}
      {isCheckout && children}
    </>
  );
}
