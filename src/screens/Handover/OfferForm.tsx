import Info from 'lucide-react-native/icons/info';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState, type ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useOfferHandover} from '../../api/handover';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {createSubmitHandler} from '../../components/forms/createSubmitHandler';
import {DiscardGuard} from '../../components/forms/DiscardGuard';
import {emptyContactValues, selectContact} from '../../components/forms/FormContactField';
import {FormError} from '../../components/forms/FormError';
import {
  FormRecipientFields,
  type RecipientValues,
} from '../../components/forms/FormRecipientFields';
import {Notice} from '../../components/indicators/Notice';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {showSuccessToast} from '../../components/overlays/Toast';
import {getFirstName} from '../../utils/text';
import {useFreshCode} from '../Auth/useFreshCode';
import {formatContact} from './formatContact';
import {HandoverEffects} from './HandoverEffects';
import {HandoverFrame} from './HandoverFrame';
import {RoleChangeCard} from './RoleChangeCard';

interface OfferFormProps {
  eventId: string;
  handover: Schemas['Handover'];
  notices: ReactNode;
}

export function OfferForm({eventId, handover, notices}: OfferFormProps) {
  const {t} = useTranslation();
  const form = useForm<RecipientValues>({defaultValues: {...emptyContactValues, name: ''}});
  const firstName = getFirstName(useWatch({control: form.control, name: 'name'}).trim());
  const offerHandover = useOfferHandover(eventId);
  const {sendWithFreshCode, freshCodeSheet} = useFreshCode();
  const [contactToConfirm, setContactToConfirm] = useState<string>();
  const lastStatus = handover.offer?.status;

  const submitForm = createSubmitHandler(form, async values => {
    await sendWithFreshCode(() =>
      offerHandover.mutateAsync({...selectContact(values), name: values.name}),
    );
    form.reset(values);
    showSuccessToast(t('handover.form.sent'));
  });

  /** An empty contact is submitted at once, for its field's error. */
  function confirmContact() {
    const contact = formatContact(selectContact(form.getValues()));
    return contact ? setContactToConfirm(contact) : submitForm();
  }

  return (
    <>
      <HandoverFrame
        eventId={eventId}
        footer={
          <Button
            label={t('handover.form.send')}
            icon={Send}
            requiresNetwork
            isDisabled={handover.refusal !== undefined}
            isLoading={form.formState.isSubmitting}
            onPress={confirmContact}
          />
        }>
        {notices}
        {(lastStatus === 'declined' || lastStatus === 'expired') && (
          <Notice
            tone="info"
            icon={Info}
            title={t(`handover.form.${lastStatus}`)}
            message={t('handover.form.sendAgain')}
          />
        )}
        <RoleChangeCard firstName={firstName} />
        <FormRecipientFields form={form} nameLabel={t('handover.form.name')} isNameOptional />
        <FormError control={form.control} />
        <HandoverEffects handover={handover} firstName={firstName} />
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t('handover.form.warning')}
          message={t('handover.form.warningDetail')}
        />
      </HandoverFrame>
      <DiscardGuard control={form.control} />
      {contactToConfirm !== undefined && (
        <ConfirmDialog
          title={t('handover.form.confirmTitle')}
          message={t('handover.form.confirmMessage', {contact: contactToConfirm})}
          confirmLabel={t('handover.form.confirm')}
          onConfirmed={submitForm}
          onClose={() => setContactToConfirm(undefined)}
        />
      )}
      {freshCodeSheet}
    </>
  );
}
