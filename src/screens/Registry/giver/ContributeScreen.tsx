import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCreateContribution, usePublicRegistry} from '../../../api/registry';
import {FilterPill} from '../../../components/inputs/FilterPill';
import {
  emptyGiverValues,
  FormGiverFields,
  selectGiver,
} from '../../../components/forms/FormGiverFields';
import {FormTextField} from '../../../components/forms/FormTextField';
import {useGiverForm} from '../../../components/forms/useGiverForm';
import {inputPresets} from '../../../components/inputs/inputPresets';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import type {ScreenProps} from '../../../navigation/types';
import {formatNaira, parseNaira, requireKobo} from '../../../utils/money';
import {useInviteToken} from '../../Checkout/useInviteToken';
import {PayMethodTabs, usePayMethod} from '../../Transfers/PayMethodTabs';
import {FundHero} from '../FundHero';
import {GiftFormScreen} from './GiftFormScreen';
import {OtherWaysToGive} from './OtherWaysToGive';

export function ContributeScreen({route}: ScreenProps<'Contribute'>) {
  const {publicSlug, fundId, guestName, isLeadFund} = route.params;
  const {t} = useTranslation();
  const registryQuery = usePublicRegistry(publicSlug);
  const createContribution = useCreateContribution();
  const inviteToken = useInviteToken();
  const form = useGiverForm(
    {defaultValues: {...emptyGiverValues, amountKobo: ''}, mode: 'onTouched'},
    guestName,
  );
  const {funds = [], presetsKobo = [], minKobo = 0, maxKobo = 0} = registryQuery.data ?? {};
  const fund = funds.find(({id}) => id === fundId);
  const payMethod = usePayMethod(registryQuery.data?.transferAccount);
  const range = {min: formatNaira(minKobo), max: formatNaira(maxKobo)};

  function parseContribution(input: string): number | undefined {
    const {kobo} = parseNaira(input);
    return kobo !== undefined && kobo >= minKobo && kobo <= maxKobo ? kobo : undefined;
  }
  const amountKobo = parseContribution(useWatch({control: form.control, name: 'amountKobo'}));

  return (
    <GiftFormScreen
      title={t('registry.fund.contribute')}
      productId={fundId}
      registryQuery={registryQuery}
      form={form}
      amountKobo={amountKobo}
      hasPayButton={payMethod.isCheckout}
      startCheckout={values =>
        createContribution.mutateAsync({
          publicSlug,
          fundId,
          amountKobo: requireKobo(values.amountKobo),
          ...selectGiver(values, inviteToken),
        })
      }>
      {fund && (
        <>
          <FundHero fund={fund}>
            {fund.description ? <Text color="textOnDarkSecondary">{fund.description}</Text> : null}
          </FundHero>
          <PayMethodTabs payMethod={payMethod} fundId={fundId}>
            <FormTextField
              {...inputPresets.amount}
              control={form.control}
              name="amountKobo"
              label={t('registry.fund.amount')}
              placeholder={formatNaira(0)}
              counter={t('registry.fund.amountRange', range)}
              rules={{
                validate: input =>
                  parseContribution(input) !== undefined || t('registry.fund.amountError', range),
              }}
            />
            <View role="radiogroup" style={styles.presets}>
              {presetsKobo.map(presetKobo => (
                <FilterPill
                  key={presetKobo}
                  label={formatNaira(presetKobo)}
                  isSelected={presetKobo === amountKobo}
                  onPress={() =>
                    form.setValue('amountKobo', formatNaira(presetKobo), {shouldValidate: true})
                  }
                  style={styles.preset}
                />
              ))}
            </View>
            <FormGiverFields form={form} />
          </PayMethodTabs>
          {isLeadFund && registryQuery.data && (
            <OtherWaysToGive registry={registryQuery.data} guestName={guestName} />
          )}
        </>
      )}
    </GiftFormScreen>
  );
}

const styles = StyleSheet.create({
  presets: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  preset: {flexGrow: 1, flexBasis: '40%'},
});
