import Eye from 'lucide-react-native/icons/eye';
import Projector from 'lucide-react-native/icons/projector';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildFundRequests} from '../../../api/registry';
import type {Schemas} from '../../../api/types';
import {FormAmountField} from '../../../components/forms/FormAmountField';
import {FormSheet} from '../../../components/forms/FormSheet';
import {useSaveForm} from '../../../components/forms/useSaveForm';
import {FormTextField} from '../../../components/forms/FormTextField';
import {Icon} from '../../../components/graphics/Icon';
import {ListRow} from '../../../components/lists/ListRow';
import {Toggle} from '../../../components/inputs/Toggle';
import {formatNaira, requireKobo} from '../../../utils/money';
import {buildSheetActions, type EntrySheetProps} from './buildSheetActions';

export function FundSheet({
  eventId,
  fund,
  onRemove,
  onClose,
}: EntrySheetProps & {fund?: Schemas['Fund']}) {
  const {t} = useTranslation();
  const form = useForm({
    defaultValues: {
      title: fund?.title ?? '',
      goalKobo: fund?.goalKobo ? formatNaira(fund.goalKobo) : '',
      description: fund?.description ?? '',
      isFeatured: fund?.isFeatured ?? false,
      showsDirectAndPledged: fund?.showsDirectAndPledged ?? false,
    },
  });
  const saveFund = useSaveForm(form, {
    requests: buildFundRequests(eventId, fund?.isArchived ? {isArchived: false} : {}),
    recordId: fund?.id,
    convertToInput: values => ({...values, goalKobo: requireKobo(values.goalKobo)}),
  });
  const featuredField = useController({control: form.control, name: 'isFeatured'}).field;
  const partsField = useController({control: form.control, name: 'showsDirectAndPledged'}).field;

  return (
    <FormSheet
      title={t(fund ? 'registry.fund.edit' : 'registry.fund.add')}
      form={form}
      {...buildSheetActions(fund, onRemove)}
      onSubmit={saveFund}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="title"
        label={t('registry.fund.title')}
        placeholder={t('registry.fund.titlePlaceholder')}
      />
      <FormAmountField
        control={form.control}
        name="goalKobo"
        label={t('registry.fund.goal')}
        hint={t('registry.fund.goalHint')}
      />
      <FormTextField
        control={form.control}
        name="description"
        label={t('registry.fund.description')}
        isOptional
        multiline
      />
      <ListRow
        title={t('registry.fund.feature')}
        caption={t('registry.fund.featureCaption')}
        leading={<Icon icon={Projector} color="textBrand" />}
        action={
          <Toggle
            label={t('registry.fund.feature')}
            value={featuredField.value}
            onChange={featuredField.onChange}
          />
        }
      />
      <ListRow
        title={t('registry.fund.showParts')}
        caption={t('registry.fund.showPartsCaption')}
        leading={<Icon icon={Eye} color="textBrand" />}
        action={
          <Toggle
            label={t('registry.fund.showParts')}
            value={partsField.value}
            onChange={partsField.onChange}
          />
        }
      />
    </FormSheet>
  );
}
