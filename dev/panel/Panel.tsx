import {useEffect, useState} from 'react';
import {isAirplaneModeOn, setAirplaneMode} from '../standIns/network';
import {arePermissionsDenied, setPermissionsDenied} from '../standIns/permissions';
import {TransferForm, type TransferAccount} from './TransferForm';

const pollIntervalMs = 1000;

interface PanelData {
  logins: {role: string; name: string; phone: string; code: string}[];
  operator: {email: string; code: string};
  passes: {label: string; code: string}[];
  links: {label: string; url: string}[];
  transferAccounts: TransferAccount[];
}

function usePanelData(): PanelData | undefined {
  const [data, setData] = useState<PanelData>();
  useEffect(() => {
    const loadData = () =>
      fetch('/tools/panel')
        .then(response => response.json())
        .then(setData, () => setData(undefined));
    loadData();
    const timer = setInterval(loadData, pollIntervalMs);
    return () => clearInterval(timer);
  }, []);
  return data;
}

function presentCode(code: string): void {
  const phone = document.getElementById('phone') as HTMLIFrameElement;
  phone.contentWindow?.dispatchEvent(new CustomEvent('presentCode', {detail: code}));
}

export function Panel() {
  const data = usePanelData();
  const sharedText = sessionStorage.getItem('sharedText');
  if (!data) {
    return (
      <section>Waiting for the server. Its first start compiles it and seeds the database.</section>
    );
  }
  return (
    <>
      <section>
        <h2>Test logins</h2>
        <p>Enter a number in the app. Its code appears here.</p>
        {data.logins.map(login => (
          <div key={login.phone} className="login">
            <span title={login.name}>{login.role}</span>
            <code>{login.phone.replace('+234', '0')}</code>
            <code className="code">{login.code}</code>
          </div>
        ))}
        <div className="login operator">
          <span>Operator</span>
          <code>{data.operator.email}</code>
          <code className="code">{data.operator.code}</code>
        </div>
      </section>
      <section>
        <h2>Open in a new tab</h2>
        {[...data.links, {label: 'Outbox: SMS, email and other codes', url: '/tools/'}].map(
          link => (
            <a key={link.url} href={link.url} target="_blank" rel="noreferrer">
              {link.label}
            </a>
          ),
        )}
      </section>
      <section>
        <h2>Phone</h2>
        <label>
          <input
            type="checkbox"
            defaultChecked={isAirplaneModeOn()}
            onChange={({target}) => setAirplaneMode(target.checked)}
          />
          Airplane mode
        </label>
        <label>
          <input
            type="checkbox"
            defaultChecked={arePermissionsDenied()}
            onChange={({target}) => setPermissionsDenied(target.checked)}
          />
          Deny camera and contacts
        </label>
        {sharedText && <p>Last shared: {sharedText}</p>}
      </section>
      <section>
        <h2>Show a pass to the camera</h2>
        {data.passes.map(pass => (
          <button key={pass.code} onClick={() => presentCode(pass.code)}>
            {pass.label}
          </button>
        ))}
        <input
          aria-label="Any code"
          placeholder="Or paste any code and press Enter"
          onKeyDown={event =>
            event.key === 'Enter' &&
            event.currentTarget.value &&
            presentCode(event.currentTarget.value)
          }
        />
      </section>
      <section>
        <h2>Fake Paystack</h2>
        <button onClick={() => fetch('/tools/paystack/controls/settle', {method: 'POST'})}>
          Settle pending money now
        </button>
        <TransferForm accounts={data.transferAccounts} />
      </section>
    </>
  );
}
