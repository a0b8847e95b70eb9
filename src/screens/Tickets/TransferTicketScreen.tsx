import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ApiError} from '../../api/errors';
import {useTransferTicket} from '../../api/ticketTransfers';
import {Button} from '../../components/buttons/Button';
import {createSubmitHandler} from '../../components/forms/createSubmitHandler';
import {DiscardGuard} from '../../components/forms/DiscardGuard';
import {emptyContactValues} from '../../components/forms/FormContactField';
import {FormError} from '../../components/forms/FormError';
import {
  FormRecipientFields,
  type RecipientValues,
} from '../../components/forms/FormRecipientFields';
import {OfflineNotice} from '../../components/forms/OfflineNotice';
import {Notice} from '../../components/indicators/Notice';
import {Card} from '../../components/layout/Card';
import {DividedRows} from '../../components/layout/Divider';
import {scrollToFirstError} from '../../components/layout/ErrorScrollView';
import {Header} from '../../components/layout/Header';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {DetailRow} from '../../components/lists/DetailRow';
import {showSuccessToast} from '../../components/overlays/Toast';
import type {ScreenProps} from '../../navigation/types';

export function TransferTicketScreen({navigation, route}: ScreenProps<'TransferTicket'>) {
  const {source, holderName, tierName} = route.params;
  const {t} = useTranslation();
  const transferTicket = useTransferTicket(source);
  const form = useForm<RecipientValues>({defaultValues: {...emptyContactValues, name: ''}});
  const actor = 'token' in source ? 'holder' : 'host';
  // A holder came from their pass, which the transfer revokes.
  const closeScreen = actor === 'holder' ? navigation.popToTop : navigation.goBack;

  const submitTransfer = createSubmitHandler(form, async ({name, channel, ...contacts}) => {
    try {
      await transferTicket.mutateAsync({name, contact: contacts[channel]});
      showSuccessToast(t('tickets.transfer.done', {name: name.trim()}));
      closeScreen();
    } catch (error) {
      // The request has one contact field, and the form one for each channel.
      const message = error instanceof ApiError && error.fields.contact;
      if (!message) {
        throw error;
      }
      form.setError(channel, {message});
      scrollToFirstError();
    }
  });

  const footer = (
    <>
      <OfflineNotice />
      <FormError control={form.control} />
      <Button
        label={t('tickets.transfer.action')}
        requiresNetwork
        isLoading={form.formState.isSubmitting}
        onPress={submitTransfer}
      />
    </>
  );

  return (
    <Screen header={<Header title={t('tickets.transfer.action')} />} footer={footer}>
      <ScrollContent>
        <Card variant="brand" hasRows>
          <DividedRows>
            {tierName ? <DetailRow label={t('tickets.summary.ticket')} value={tierName} /> : null}
            <DetailRow label={t('tickets.transfer.holder')} value={holderName} />
          </DividedRows>
        </Card>
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t(`tickets.transfer.${actor}Warning`, {name: holderName})}
          message={t(`tickets.transfer.${actor}Detail`)}
        />
        <SectionHeader title={t('tickets.transfer.heading')} />
        <FormRecipientFields form={form} nameLabel={t('tickets.transfer.name')} />
      </ScrollContent>
      <DiscardGuard control={form.control} />
    </Screen>
  );
}
