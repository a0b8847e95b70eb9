import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {Notice} from '../../../components/indicators/Notice';
import {QrCode} from '../../../components/graphics/QrCode';
import {Text} from '../../../components/text/Text';
import {TextField} from '../../../components/inputs/TextField';
import {useDevice} from '../../../context/services';
import {linkPort, type GateLink} from '../../../sync/lan/GateLink';
import {isIpv4Address} from '../../../sync/lan/linkCode';

/** The hotspot can be turned on while the sheet is open. */
const hostPollIntervalMs = 2000;

interface ServerCodeProps {
  link: GateLink;
  port: number;
  correctedHost?: string;
}

/** The QR code of the phone that started the link, and the address that it holds. */
export function ServerCode({link, port, correctedHost}: ServerCodeProps) {
  const {t} = useTranslation();
  const {sockets} = useDevice();
  const [reportedHost, setReportedHost] = useState<string>();
  const host = correctedHost ?? reportedHost ?? '';

  useEffect(() => {
    const updateHost = () =>
      sockets.findLocalHost().then(setReportedHost, () => setReportedHost(undefined));
    updateHost();
    const timer = setInterval(updateHost, hostPollIntervalMs);
    return () => clearInterval(timer);
  }, [sockets]);

  return (
    <>
      {isIpv4Address(host) ? (
        <>
          <QrCode
            value={link.createCode({host, port})}
            size={170}
            label={t('scanner.link.codeLabel')}
          />
          <Text color="textSecondary" align="center">
            {t('scanner.link.codeHint')}
          </Text>
        </>
      ) : (
        <Notice
          tone="warning"
          icon={CircleAlert}
          title={t('scanner.link.addressMissing')}
          message={t('scanner.link.addressMissingAdvice')}
        />
      )}
      <HostField
        value={host}
        hint={t('scanner.link.serverHint')}
        onChange={value => link.correctHost(value)}
      />
    </>
  );
}

/** Joins a link without the camera, or corrects the address of one that does not connect. */
export function JoinForm({link, joinedHost}: {link: GateLink; joinedHost?: string}) {
  const {t} = useTranslation();
  const [host, setHost] = useState(joinedHost ?? '');
  const [error, setError] = useState<string>();

  function joinServer() {
    const isValid = isIpv4Address(host);
    setError(isValid ? undefined : t('scanner.link.addressInvalid'));
    if (isValid) {
      link.joinServer({host, port: linkPort});
    }
  }

  return (
    <>
      <HostField
        value={host}
        hint={t('scanner.link.clientHint')}
        error={error}
        onChange={setHost}
      />
      {host !== joinedHost && <Button label={t('scanner.link.join')} onPress={joinServer} />}
    </>
  );
}

interface HostFieldProps {
  value: string;
  hint: string;
  error?: string;
  onChange: (host: string) => void;
}

function HostField({onChange, ...props}: HostFieldProps) {
  const {t} = useTranslation();
  return (
    <TextField
      {...props}
      label={t('scanner.link.address')}
      placeholder={t('scanner.link.addressPlaceholder')}
      keyboardType="decimal-pad"
      maxLength={15}
      // In some regions the decimal keypad has a comma and no dot.
      onChangeText={text => onChange(text.replaceAll(',', '.').trim())}
    />
  );
}
