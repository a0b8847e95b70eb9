import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useTranslation} from 'react-i18next';
import {useThankYouReader} from '../../api/thankYous';
import type {Schemas} from '../../api/types';
import type {SheetAction} from '../../components/overlays/ActionSheet';
import {showErrorToast} from '../../components/overlays/Toast';
import {useWhatsApp} from '../../components/whatsApp/useWhatsApp';
import {formatDate} from '../../utils/dates';
import {useThankYouActions} from './useThankYouActions';

/** Returns the row of a gift's sheet that thanks its giver. */
export function useThankAction(gift: Schemas['Gift']): SheetAction {
  const {t} = useTranslation();
  const whatsApp = useWhatsApp();
  const readThankYou = useThankYouReader(gift.eventId);
  const {changeStatus} = useThankYouActions(gift.eventId);
  const sharedProps = {icon: MessageCircle, requiresNetwork: true};

  async function reopenChat() {
    await whatsApp.checkInstalled();
    await whatsApp.openChat((await readThankYou(gift.id)).url);
  }

  if (gift.thankedAt) {
    return {
      ...sharedProps,
      label: t('thankYous.giftAction.thankAgain'),
      caption: t('thankYous.lastThanked', {date: formatDate(gift.thankedAt)}),
      onPress: () => reopenChat().catch(showErrorToast),
    };
  }
  return {
    ...sharedProps,
    label: t('thankYous.giftAction.thank'),
    caption: t('thankYous.giftAction.notThanked'),
    onPress: () => changeStatus(gift, 'sent'),
  };
}
