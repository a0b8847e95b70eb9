import Flag from 'lucide-react-native/icons/flag';
import {useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useReportEvent} from '../../api/safety';
import type {Schemas} from '../../api/types';
import {FormSheet} from '../../components/forms/FormSheet';
import {FormTextField} from '../../components/forms/FormTextField';
import {ListRow} from '../../components/lists/ListRow';
import {OptionList} from '../../components/inputs/OptionList';
import {TextButton} from '../../components/buttons/TextButton';
import {showSuccessToast} from '../../components/overlays/Toast';
import {Toggle} from '../../components/inputs/Toggle';
import {useCurrentUser} from '../../context/services';

const reasons = ['scam', 'offensive', 'spam', 'other'] as const;

interface ReportEventProps {
  event: Schemas['Event'];
  inviteToken?: string;
}

export function ReportEventButton(props: ReportEventProps) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (useCurrentUser().id === props.event.hostId) {
    return null;
  }
  return (
    <>
      <TextButton
        label={t('safety.report')}
        icon={Flag}
        color="textOnDarkSecondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ReportSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ReportSheet({event, inviteToken, onClose}: ReportEventProps & {onClose: () => void}) {
  const {t} = useTranslation();
  const reportEvent = useReportEvent(event.id);
  const form = useForm({
    defaultValues: {reason: 'scam' as Schemas['ReportReason'], details: '', blockHost: false},
  });
  const reason = useController({control: form.control, name: 'reason'}).field;
  const blockHost = useController({control: form.control, name: 'blockHost'}).field;

  async function sendReport(values: Schemas['EventReportInput']) {
    await reportEvent.mutateAsync({...values, inviteToken});
    showSuccessToast(t('safety.reported'));
  }

  return (
    <FormSheet
      title={t('safety.report')}
      form={form}
      submitLabel={t('safety.send')}
      onSubmit={sendReport}
      onClose={onClose}>
      <OptionList
        options={reasons.map(value => ({value, label: t(`safety.reasons.${value}`)}))}
        value={reason.value}
        onChange={reason.onChange}
      />
      <FormTextField
        control={form.control}
        name="details"
        label={t('safety.details')}
        hint={t('safety.privacyNote')}
        isOptional
        multiline
      />
      <ListRow
        title={t('safety.blockHost')}
        caption={t('safety.blockCaption')}
        action={
          <Toggle
            label={t('safety.blockHost')}
            value={blockHost.value}
            onChange={blockHost.onChange}
          />
        }
      />
    </FormSheet>
  );
}
