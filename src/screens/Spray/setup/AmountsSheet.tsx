import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ApiError} from '../../../api/errors';
import type {RecordRequests} from '../../../api/RecordSaver';
import {useUpdateSprayConfig} from '../../../api/sprays';
import type {Schemas} from '../../../api/types';
import {FieldGrid} from '../../../components/forms/FieldGrid';
import {FormAmountField} from '../../../components/forms/FormAmountField';
import {FormSheet} from '../../../components/forms/FormSheet';
import {useSaveForm} from '../../../components/forms/useSaveForm';
import {Text} from '../../../components/text/Text';
import {formatNaira, requireKobo} from '../../../utils/money';

const presetIndexes = [0, 1, 2, 3, 4, 5];

interface AmountValues {
  presets: string[];
  minKobo: string;
  maxKobo: string;
}

function convertToInput({presets, minKobo, maxKobo}: AmountValues) {
  return {
    presetsKobo: presets.filter(preset => preset.trim() !== '').map(requireKobo),
    minKobo: requireKobo(minKobo),
    maxKobo: requireKobo(maxKobo),
  };
}

export function AmountsSheet({
  config,
  onClose,
}: {
  config: Schemas['SprayConfig'];
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const updateConfig = useUpdateSprayConfig(config.eventId);
  const formattedPresets = config.presetsKobo.map(formatNaira);
  const form = useForm<AmountValues>({
    defaultValues: {
      presets: presetIndexes.map(index => formattedPresets[index] ?? ''),
      minKobo: formatNaira(config.minKobo),
      maxKobo: formatNaira(config.maxKobo),
    },
  });
  const requests: RecordRequests<Schemas['SprayConfigChanges'], Schemas['SprayConfig']> = {
    update: (_api, _id, changes) => updateConfig.mutateAsync(changes),
  };
  const saveConfig = useSaveForm(form, {requests, recordId: config.eventId, convertToInput});

  function saveAmounts(values: AmountValues) {
    if (convertToInput(values).presetsKobo.length === 0) {
      throw new ApiError({code: 'invalid_input', message: t('spray.amounts.presetRequired')});
    }
    return saveConfig(values);
  }

  return (
    <FormSheet
      title={t('spray.amounts.title', {context: config.giftStyle})}
      form={form}
      submitLabel={t('spray.amounts.save')}
      onSubmit={saveAmounts}
      onClose={onClose}>
      <FieldGrid>
        <FormAmountField control={form.control} name="minKobo" label={t('spray.setup.minimum')} />
        <FormAmountField control={form.control} name="maxKobo" label={t('spray.setup.maximum')} />
        {presetIndexes.map(index => (
          <FormAmountField
            key={index}
            control={form.control}
            name={`presets.${index}`}
            label={t('spray.amounts.preset', {number: index + 1})}
            isOptional
          />
        ))}
      </FieldGrid>
      <Text variant="caption" color="textSecondary">
        {t('spray.amounts.hint')}
      </Text>
    </FormSheet>
  );
}
