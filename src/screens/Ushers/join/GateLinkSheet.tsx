import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {TextField} from '../../../components/inputs/TextField';
import {Sheet} from '../../../components/overlays/Sheet';
import {useOverlay} from '../../../components/overlays/useOverlay';
import {findGateToken} from '../../../navigation/links';

interface GateLinkSheetProps {
  /** Runs after the sheet has closed. */
  onEntered: (token: string) => void;
  onClose: () => void;
}

export function GateLinkSheet({onEntered, onClose}: GateLinkSheetProps) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const token = findGateToken(text);

  function submitLink() {
    setIsSubmitted(true);
    if (token) {
      overlay.close(() => onEntered(token));
    }
  }

  return (
    <Sheet
      overlay={overlay}
      title={t('ushers.scan.linkTitle')}
      footer={<Button label={t('common.continue')} onPress={submitLink} />}>
      <TextField
        label={t('ushers.scan.linkLabel')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitLink}
        error={isSubmitted && !token ? t('ushers.scan.wrongLink') : undefined}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </Sheet>
  );
}
