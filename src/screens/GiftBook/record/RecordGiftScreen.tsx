import Handshake from 'lucide-react-native/icons/handshake';
import {Controller, FormProvider, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useGiftOptions} from '../../../api/giftBook';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import {DiscardGuard} from '../../../components/forms/DiscardGuard';
import {FormError} from '../../../components/forms/FormError';
import {FormTextField} from '../../../components/forms/FormTextField';
import {OfflineNotice} from '../../../components/forms/OfflineNotice';
import {EventHeader} from '../../../components/layout/EventHeader';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {QueryScreen} from '../../../components/states/QueryScreen';
import {Text} from '../../../components/text/Text';
import type {ScreenProps} from '../../../navigation/types';
import {useIsCompactWidth} from '../../../utils/useIsCompactWidth';
import {PledgeTermsFields} from '../../Pledges/PledgeTermsFields';
import {validateGiver} from '../../Pledges/pledgeValues';
import {methodIcons} from '../giftBadges';
import {getDefaultPurpose, listPurposes} from '../purposes';
import {GiverField} from './GiverField';
import {MethodPicker} from './MethodPicker';
import {PurposeField} from './PurposeField';
import {SavedNotice} from './SavedNotice';
import {canPayPledge, useRecordGiftForm, type RecordValues} from './useRecordGiftForm';
import {ValueFields} from './ValueFields';

const methods: Schemas['RecordedGiftMethod'][] = ['cash', 'transfer', 'cheque', 'item'];

export function RecordGiftScreen({route}: ScreenProps<'RecordGift'>) {
  const {eventId, method = 'cash'} = route.params;
  const optionsQuery = useGiftOptions(eventId);
  return (
    <QueryScreen query={optionsQuery}>
      {options => <RecordGiftForm eventId={eventId} options={options} defaultMethod={method} />}
    </QueryScreen>
  );
}

interface RecordGiftFormProps {
  eventId: string;
  options: Schemas['GiftOptions'];
  defaultMethod: RecordValues['method'];
}

function RecordGiftForm({eventId, options, defaultMethod}: RecordGiftFormProps) {
  const {t} = useTranslation();
  const isCompact = useIsCompactWidth();
  const {form, lastSaved, isSubmitting, shouldClose, saveAndContinue, finishRecording} =
    useRecordGiftForm(eventId, {method: defaultMethod, purpose: getDefaultPurpose(options)});
  const [chosenMethod, chosenGiver] = useWatch({control: form.control, name: ['method', 'giver']});
  const isPledge = chosenMethod === 'pledge';
  const isPledgePayment = canPayPledge(chosenMethod) && chosenGiver.pledge !== undefined;
  const pledgeOption = {value: 'pledge', label: t('pledges.pledge'), icon: Handshake} as const;
  const methodOptions = methods.map(method => ({
    value: method,
    label: t(`giftBook.methods.${method}`),
    icon: methodIcons[method],
  }));

  const header = (
    <>
      <EventHeader eventId={eventId} title={t('giftBook.record.title')} backIcon="close" />
      {lastSaved && <SavedNotice key={lastSaved.id} saved={lastSaved} />}
    </>
  );
  const footer = (
    <>
      <OfflineNotice />
      <FormError control={form.control} />
      <ButtonRow>
        <Button
          label={t(isCompact ? 'common.save' : 'giftBook.record.saveAndClose')}
          accessibilityLabel={t('giftBook.record.saveAndClose')}
          variant="outline"
          requiresNetwork
          isLoading={isSubmitting && shouldClose}
          isDisabled={isSubmitting && !shouldClose}
          onPress={finishRecording}
        />
        <Button
          label={t('giftBook.record.saveAndNext')}
          requiresNetwork
          isLoading={isSubmitting && !shouldClose}
          isDisabled={isSubmitting && shouldClose}
          onPress={saveAndContinue}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <ValueFields control={form.control} onNext={() => form.setFocus('giver')} />
        <Controller
          control={form.control}
          name="giver"
          rules={{validate: (giver, values) => values.method !== 'pledge' || validateGiver(giver)}}
          render={({field: {ref, value, onChange}, fieldState: {error}}) => (
            <GiverField
              ref={ref}
              eventId={eventId}
              placeholder={isPledge ? t('pledges.form.giverPlaceholder') : undefined}
              canPayPledge={canPayPledge(chosenMethod)}
              error={error?.message}
              value={value}
              onChange={onChange}
            />
          )}
        />
        <Controller
          control={form.control}
          name="method"
          render={({field: {value, onChange}}) => (
            <MethodPicker
              options={[...methodOptions, pledgeOption]}
              value={value}
              onChange={onChange}
            />
          )}
        />
        {isPledge ? (
          <FormProvider {...form}>
            <PledgeTermsFields options={options} />
          </FormProvider>
        ) : (
          <>
            {!isPledgePayment && (
              <Controller
                control={form.control}
                name="purpose"
                render={({field: {value, onChange}}) => (
                  <PurposeField
                    purposes={listPurposes(options)}
                    value={value}
                    onChange={onChange}
                  />
                )}
              />
            )}
            <FormTextField
              control={form.control}
              name="note"
              label={t('giftBook.record.note')}
              isOptional
            />
          </>
        )}
        <Text variant="caption" color="textSecondary" align="center" style={styles.hint}>
          {t(isPledge ? 'pledges.form.hint' : 'giftBook.record.hint')}
        </Text>
      </ScrollContent>
      <DiscardGuard control={form.control} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: {marginTop: 'auto'},
});
