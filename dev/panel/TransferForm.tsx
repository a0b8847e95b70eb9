import {useActionState} from 'react';
import {parseNaira} from '../../src/utils/money';

export interface TransferAccount {
  title: string;
  accountNumber: string;
}

const unmatchedAccount = {title: 'An account of no event', accountNumber: '9000000000'};

async function sendTransfer(_previousResult: string, form: FormData): Promise<string> {
  const {kobo} = parseNaira(String(form.get('amount')));
  if (!kobo) {
    return 'Enter an amount in naira, like 5,000.';
  }
  const body = new URLSearchParams({
    accountNumber: String(form.get('accountNumber')),
    senderName: String(form.get('senderName')),
    amountKobo: String(kobo),
  });
  const response = await fetch('/tools/paystack/controls/transfer', {method: 'POST', body});
  return `${response.ok ? 'Sent as' : 'Not sent:'} ${await response.text()}`;
}

export function TransferForm({accounts}: {accounts: TransferAccount[]}) {
  const [result, submitTransfer, isSending] = useActionState(sendTransfer, '');
  return (
    <form action={submitTransfer}>
      <select name="accountNumber" aria-label="Account">
        {[...accounts, unmatchedAccount].map(({title, accountNumber}) => (
          <option key={accountNumber} value={accountNumber}>
            {title}, {accountNumber}
          </option>
        ))}
      </select>
      <input
        name="senderName"
        aria-label="Sender"
        placeholder="No sender’s name"
        defaultValue="ADA NGOZI EZE"
      />
      <input name="amount" aria-label="Amount" placeholder="Amount" defaultValue="₦20,000" />
      <button disabled={isSending}>Send a transfer</button>
      <p role="status">{result}</p>
    </form>
  );
}
