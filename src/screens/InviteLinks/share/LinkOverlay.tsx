import {useTranslation} from 'react-i18next';
import {useRemoveInviteLink, useReplaceInviteLink} from '../../../api/inviteLinks';
import {ConfirmDialog} from '../../../components/overlays/ConfirmDialog';
import {showSuccessToast} from '../../../components/overlays/Toast';
import {LinkFormSheet} from './LinkFormSheet';
import {getLinkName} from './linkLabels';
import {LinkOptionsSheet} from './LinkOptionsSheet';
import type {LinkOverlayName, LinkProps} from './linkProps';
import {QrCodeSheet} from './QrCodeSheet';

interface LinkOverlayProps extends LinkProps {
  name: LinkOverlayName;
  onClose: () => void;
}

export function LinkOverlay({name, ...props}: LinkOverlayProps) {
  const {event, link, onClose} = props;
  const {t} = useTranslation();
  const replaceLink = useReplaceInviteLink(link);
  const removeLink = useRemoveInviteLink(link);

  switch (name) {
    case 'options':
      return <LinkOptionsSheet {...props} />;
    case 'edit':
      return <LinkFormSheet event={event} link={link} onClose={onClose} />;
    case 'qrCode':
      return <QrCodeSheet event={event} url={link.url} onClose={onClose} />;
    case 'replace':
      return (
        <ConfirmDialog
          title={t('inviteLinks.replace.title')}
          message={t('inviteLinks.replace.message')}
          confirmLabel={t('inviteLinks.replace.confirm')}
          isDestructive
          sendWrite={() => replaceLink.mutateAsync()}
          onConfirmed={() => showSuccessToast(t('inviteLinks.replace.done'))}
          onClose={onClose}
        />
      );
    case 'remove':
      return (
        <ConfirmDialog
          title={t('inviteLinks.remove.title', {name: getLinkName(link)})}
          message={t('inviteLinks.remove.message')}
          confirmLabel={t('common.remove')}
          isDestructive
          sendWrite={() => removeLink.mutateAsync()}
          onConfirmed={() => showSuccessToast(t('inviteLinks.remove.done'))}
          onClose={onClose}
        />
      );
  }
}
