import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Gift from 'lucide-react-native/icons/gift';
import Lock from 'lucide-react-native/icons/lock';
import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSprayPage, useStartSpray} from '../../api/sprays';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Cover} from '../../components/covers/Cover';
import {CoverTitle} from '../../components/covers/CoverTitle';
import {createSubmitHandler} from '../../components/forms/createSubmitHandler';
import {DiscardGuard} from '../../components/forms/DiscardGuard';
import {FormError} from '../../components/forms/FormError';
import {
  emptyGiverValues,
  FormGiverFields,
  selectGiver,
} from '../../components/forms/FormGiverFields';
import {Header} from '../../components/Header';
import {Icon} from '../../components/Icon';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {EmptyState} from '../../components/states/EmptyState';
import {QueryScreen} from '../../components/states/QueryScreen';
import {StaleDataBanner} from '../../components/states/StaleDataBanner';
import {Text} from '../../components/Text';
import {spacing} from '../../constants/layout';
import type {ScreenProps} from '../../navigation/types';
import {formatNaira} from '../../utils/money';
import {AmountPicker} from './AmountPicker';
import {useIsCompactWidth} from '../../utils/useIsCompactWidth';
import {useSprayAmount} from './useSprayAmount';

export function SprayScreen({route}: ScreenProps<'Spray'>) {
  const {publicSlug, previousPaymentId} = route.params;
  const query = useSprayPage(publicSlug);
  return (
    <QueryScreen query={query}>
      {page => (
        <SprayForm
          key={`${publicSlug}:${previousPaymentId}`}
          publicSlug={publicSlug}
          page={page}
          onReload={query.refetch}>
          <StaleDataBanner query={query} />
        </SprayForm>
      )}
    </QueryScreen>
  );
}

interface SprayFormProps {
  publicSlug: string;
  page: Schemas['SprayPage'];
  onReload: () => void;
}

/** Stays mounted while gifting is closed, so a pause loses nothing that was typed. */
function SprayForm({publicSlug, page, onReload, children}: PropsWithChildren<SprayFormProps>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const startSpray = useStartSpray();
  const amount = useSprayAmount(page);
  const form = useForm({defaultValues: emptyGiverValues, mode: 'onChange'});

  const submitSpray = createSubmitHandler(form, async giver => {
    if (amount.kobo !== undefined) {
      const checkout = await startSpray.mutateAsync({
        publicSlug,
        amountKobo: amount.kobo,
        ...selectGiver(giver),
      });
      form.reset(giver);
      navigation.navigate('Checkout', checkout);
    }
  });

  const footer = (
    <>
      <FormError control={form.control} />
      <View style={styles.securityNote}>
        <Icon icon={Lock} color="textSecondary" size={14} />
        <Text variant="caption" color="textSecondary">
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
    </>
  );

  return (
    <Screen isFullBleed footer={page.isOpen && footer}>
      <ScrollContent cover={<SprayCover page={page} />}>
        {children}
        {page.isOpen ? (
          <>
            <AmountPicker presetsKobo={page.presetsKobo} amount={amount} />
            <FormGiverFields form={form} />
            <DiscardGuard control={form.control} />
          </>
        ) : (
          <EmptyState
            illustration="gifts"
            title={t('spray.page.closedTitle')}
            message={t('spray.page.closedMessage')}
            action={{
              label: t('spray.page.checkAgain'),
              icon: RotateCw,
              variant: 'outline',
              onPress: onReload,
            }}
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
          {t('spray.page.kicker')}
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
});
