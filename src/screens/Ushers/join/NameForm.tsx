import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useClaimGateCode} from '../../../api/gateCodes';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {Cover} from '../../../components/covers/Cover';
import {createSubmitHandler} from '../../../components/forms/createSubmitHandler';
import {FormError} from '../../../components/forms/FormError';
import {FormTextField} from '../../../components/forms/FormTextField';
import {Icon} from '../../../components/graphics/Icon';
import {inputPresets} from '../../../components/inputs/inputPresets';
import {Card} from '../../../components/layout/Card';
import {Header} from '../../../components/layout/Header';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import {useIsUsher, useSession} from '../../../context/services';
import {joinDetails} from '../../../utils/text';

/** Leaves room for the field above the keyboard. */
const coverHeightRatio = 0.3;

export function NameForm({token, preview}: {token: string; preview: Schemas['GateCodePreview']}) {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const user = useSession(state => state.session?.user);
  const hasAccount = !useIsUsher() && user !== undefined;
  const form = useForm({defaultValues: {name: user?.displayName ?? ''}});
  const submitForm = createSubmitHandler(form, useClaimGateCode(token).mutateAsync);

  const cover = (
    <Cover
      branding={preview}
      minHeight={Math.round(height * coverHeightRatio)}
      top={<Header />}
      tileSize={200}
      isFullBleed>
      <Text weight="semibold" color="accent" align="center">
        {t('ushers.join.kicker')}
      </Text>
      <Text variant="displayMedium" color="textOnDark" align="center" numberOfLines={2}>
        {preview.eventTitle}
      </Text>
      <Text color="textOnDarkSecondary" align="center">
        {joinDetails(preview.gateName, preview.checkpointName)}
      </Text>
    </Cover>
  );
  const footer = (
    <>
      <FormError control={form.control} />
      <Button
        label={t('ushers.join.start')}
        icon={ScanLine}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen isFullBleed footer={footer}>
      <ScrollContent cover={cover}>
        <View style={styles.titles}>
          <Text role="heading" variant="headingMedium">
            {t('ushers.join.title')}
          </Text>
          <Text variant="bodyLarge" color="textSecondary">
            {t('ushers.join.message')}
          </Text>
        </View>
        <FormTextField
          control={form.control}
          name="name"
          label={t('ushers.join.nameLabel')}
          autoComplete="name"
          autoFocus
          returnKeyType="go"
          onSubmitEditing={submitForm}
          {...inputPresets.name}
        />
        <Card variant="muted" style={styles.note}>
          <Icon icon={ShieldCheck} size={18} color="textSecondary" />
          <Text color="textSecondary" style={styles.noteText}>
            {t(hasAccount ? 'ushers.join.signedInNote' : 'ushers.join.note')}
          </Text>
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  titles: {gap: spacing.xs, paddingTop: spacing.sm},
  note: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  noteText: {flex: 1},
});
