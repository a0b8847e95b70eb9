import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Gift from 'lucide-react-native/icons/gift';
import Lock from 'lucide-react-native/icons/lock';
import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSprayPage, useStartSpray} from '../../api/sprays';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {Card} from '../../components/layout/Card';
import {Cover} from '../../components/covers/Cover';
import {CoverTitle} from '../../components/covers/CoverTitle';
import {DiscardGuard} from '../../components/forms/DiscardGuard';
import {FormError} from '../../components/forms/FormError';
import {
  emptyGiverValues,
  FormGiverFields,
  selectGiver,
} from '../../components/forms/FormGiverFields';
import {useGiverForm, type GiverValues} from '../../components/forms/useGiverForm';
import {Header} from '../../components/layout/Header';
import {Icon} from '../../components/graphics/Icon';
import {IconBadge} from '../../components/graphics/IconBadge';
import {ListRow} from '../../components/lists/ListRow';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {EmptyState} from '../../components/states/EmptyState';
import {QueryScreen} from '../../components/states/QueryScreen';
import {StaleDataBanner} from '../../components/states/StaleDataBanner';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';
import type {ScreenProps, StackRoutes} from '../../navigation/types';
import {formatNaira} from '../../utils/money';
import {RepeatPaymentGuard} from '../Checkout/RepeatPaymentGuard';
import {useCheckoutSubmit} from '../Checkout/useCheckoutSubmit';
import {useInviteToken} from '../Checkout/useInviteToken';
import {useProductCheckout} from '../Checkout/useProductCheckout';
import {ActiveRoundNotice} from '../Rounds/ActiveRoundNotice';
import {PayMethodTabs, usePayMethod} from '../Transfers/PayMethodTabs';
import {AmountPicker} from './AmountPicker';
import {useIsCompactWidth} from '../../utils/useIsCompactWidth';
import {useLeadFund} from './useLeadFund';
import {useSprayAmount} from './useSprayAmount';

export function SprayScreen({route: {params}}: ScreenProps<'Spray'>) {
  return <SprayDraft key={params.previousPaymentId} params={params} />;
}

/** Holds the giver's input outside the page's states, so neither a pause nor a new link resets it. */
function SprayDraft({params}: {params: StackRoutes['Spray']}) {
  const {publicSlug, guestName} = params;
  const query = useSprayPage(publicSlug);
  useLeadFund(params, query);
  const form = useGiverForm({defaultValues: emptyGiverValues, mode: 'onChange'}, guestName);
  return (
    <QueryScreen query={query}>
      {page => (
        <SprayForm form={form} publicSlug={publicSlug} page={page} onReload={query.refetch}>
          <StaleDataBanner query={query} />
        </SprayForm>
      )}
    </QueryScreen>
  );
}

interface SprayFormProps {
  form: UseFormReturn<GiverValues>;
  publicSlug: string;
  page: Schemas['SprayPage'];
  onReload: () => void;
}

/** Stays mounted while gifting is closed, so a pause keeps the amount. */
function SprayForm({
  form,
  publicSlug,
  page,
  onReload,
  children,
}: PropsWithChildren<SprayFormProps>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const startSpray = useStartSpray();
  const inviteToken = useInviteToken();
  const amount = useSprayAmount(page);
  const checkout = useProductCheckout(publicSlug);
  const payMethod = usePayMethod(page.transferAccount);

  const submitSpray = useCheckoutSubmit(form, checkout, giver =>
    // Pay is disabled without an amount.
    startSpray.mutateAsync({
      publicSlug,
      amountKobo: amount.kobo ?? 0,
      ...selectGiver(giver, inviteToken),
    }),
  );

  const footer = (
    <RepeatPaymentGuard checkout={checkout}>
      <FormError control={form.control} />
      <View style={styles.securityNote}>
        <Icon icon={Lock} color="textSecondary" size={14} />
        <Text variant="caption" color="textSecondary" style={styles.securityText}>
          {t('spray.page.secure')}
        </Text>
      </View>
      <Button
        label={
          amount.kobo === undefined
            ? t('spray.page.payWithoutAmount')
            : t('spray.page.pay', {amount: formatNaira(amount.kobo)})
        }
        requiresNetwork
        isDisabled={amount.kobo === undefined}
        isLoading={form.formState.isSubmitting}
        onPress={submitSpray}
      />
    </RepeatPaymentGuard>
  );

  return (
    <Screen isFullBleed footer={page.isOpen && payMethod.isCheckout && footer}>
      <ScrollContent cover={<SprayCover page={page} />}>
        {children}
        {page.isOpen ? (
          <>
            <ActiveRoundNotice page={page} />
            <PayMethodTabs payMethod={payMethod}>
              <AmountPicker
                presetsKobo={page.presetsKobo}
                amount={amount}
                giftStyle={page.event.giftStyle}
              />
              <FormGiverFields form={form} />
            </PayMethodTabs>
            <DiscardGuard control={form.control} />
          </>
        ) : (
          <EmptyState
            illustration="gifts"
            title={t('spray.page.closedTitle')}
            message={page.restriction?.reason ?? ''}
            action={
              page.restriction?.isTemporary
                ? {
                    label: t('spray.page.checkAgain'),
                    icon: RotateCw,
                    variant: 'outline',
                    onPress: onReload,
                  }
                : undefined
            }
          />
        )}
        {page.hasRegistry && (
          <Card hasRows>
            <ListRow
              leading={<IconBadge icon={Gift} />}
              title={t('spray.page.registry')}
              caption={t('spray.page.registryHint')}
              hasChevron
              onPress={() => navigation.navigate('GuestRegistry', {publicSlug})}
            />
          </Card>
        )}
      </ScrollContent>
    </Screen>
  );
}

function SprayCover({page}: {page: Schemas['SprayPage']}) {
  const {t} = useTranslation();
  const isCompact = useIsCompactWidth();
  return (
    <Cover
      branding={page.event}
      minHeight={isCompact ? 160 : 228}
      isFullBleed
      top={<Header backIcon="close" />}>
      {page.isOpen && (
        <Text weight="semibold" color="accent" align="center">
          {t('spray.page.kicker', {context: page.event.giftStyle})}
        </Text>
      )}
      <CoverTitle role="heading" align="center" title={page.event.title} />
    </Cover>
  );
}

const styles = StyleSheet.create({
  securityNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  securityText: {flexShrink: 1},
});
