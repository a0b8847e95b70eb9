import Copy from 'lucide-react-native/icons/copy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useTranslation} from 'react-i18next';
import {useRemindPledge, useUpdatePledge} from '../../api/pledges';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {useCopyLink} from '../../components/buttons/useCopyLink';
import {Toggle} from '../../components/inputs/Toggle';
import {Card} from '../../components/layout/Card';
import {DividedRows} from '../../components/layout/Divider';
import {ListRow} from '../../components/lists/ListRow';
import {showErrorToast} from '../../components/overlays/Toast';
import {useWhatsApp} from '../../components/whatsApp/useWhatsApp';
import {formatDate} from '../../utils/dates';
import {formatPhone, removeUrlScheme} from '../../utils/text';
import {describeReminder, hasFailedReminder} from './pledgeLabels';

interface ReminderCardProps {
  pledge: Schemas['Pledge'];
  onEdit: () => void;
}

const rowButtonProps = {variant: 'tonal', size: 'small'} as const;

/** The personal link of an open pledge, and the ways to send it. */
export function ReminderCard({pledge, onEdit}: ReminderCardProps) {
  const {t} = useTranslation();
  const copyLink = useCopyLink(pledge.payUrl);
  const whatsApp = useWhatsApp();
  const {phone, whatsAppUrl} = pledge;
  return (
    <>
      <Card hasRows>
        <DividedRows>
          <ListRow
            title={t('pledges.link.title')}
            caption={removeUrlScheme(pledge.payUrl)}
            action={
              <Button
                {...rowButtonProps}
                label={t('pledges.link.copy')}
                icon={Copy}
                onPress={copyLink}
              />
            }
          />
          <AutomaticReminderRow pledge={pledge} onEdit={onEdit} />
          {phone ? <SendNowRow pledge={pledge} phone={phone} /> : null}
        </DividedRows>
      </Card>
      {whatsAppUrl ? (
        <Button
          label={t('pledges.reminders.whatsApp')}
          icon={MessageCircle}
          variant="outline"
          onPress={() => whatsApp.openChat(whatsAppUrl).catch(showErrorToast)}
        />
      ) : null}
    </>
  );
}

function AutomaticReminderRow({pledge, onEdit}: ReminderCardProps) {
  const {t} = useTranslation();
  const updatePledge = useUpdatePledge(pledge);
  const title = t('pledges.reminders.automatic');
  if (!pledge.phone || !pledge.remindAt) {
    const dateReason = pledge.dueAt ? 'passed' : 'needsDate';
    return (
      <ListRow
        title={title}
        caption={t(`pledges.reminders.${pledge.phone ? dateReason : 'needsPhone'}`)}
        action={
          <Button {...rowButtonProps} label={t('common.edit')} requiresNetwork onPress={onEdit} />
        }
      />
    );
  }
  return (
    <ListRow
      title={title}
      caption={
        pledge.isReminderOn
          ? t('pledges.reminders.next', {date: formatDate(pledge.remindAt)})
          : t('pledges.reminders.off')
      }
      action={
        <Toggle
          label={title}
          value={pledge.isReminderOn}
          requiresNetwork
          isLoading={updatePledge.isPending}
          onChange={isReminderOn => updatePledge.mutate({isReminderOn})}
        />
      }
    />
  );
}

function SendNowRow({pledge, phone}: {pledge: Schemas['Pledge']; phone: string}) {
  const {t} = useTranslation();
  const remindPledge = useRemindPledge(pledge);
  return (
    <ListRow
      title={t('pledges.reminders.sendNow')}
      caption={pledge.lastReminder ? describeReminder(pledge.lastReminder) : formatPhone(phone)}
      captionColor={hasFailedReminder(pledge) ? 'error' : undefined}
      action={
        <Button
          {...rowButtonProps}
          label={t('pledges.reminders.send')}
          requiresNetwork
          isLoading={remindPledge.isPending}
          onPress={() => remindPledge.mutate()}
        />
      }
    />
  );
}
