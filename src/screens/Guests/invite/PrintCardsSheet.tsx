import Hash from 'lucide-react-native/icons/hash';
import IdCard from 'lucide-react-native/icons/id-card';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildCardRequests} from '../../../api/announcements';
import type {GuestSegment} from '../../../api/guests';
import {useSubEventSummaries} from '../../../api/subEvents';
import {DetailRow} from '../../../components/lists/DetailRow';
import {FormSheet} from '../../../components/forms/FormSheet';
import {FormTextField} from '../../../components/forms/FormTextField';
import {useSaveForm} from '../../../components/forms/useSaveForm';
import {inputPresets} from '../../../components/inputs/inputPresets';
import {OptionList} from '../../../components/inputs/OptionList';
import {Stepper} from '../../../components/inputs/Stepper';
import {Text} from '../../../components/text/Text';
import {useDevice} from '../../../context/services';
import {formatCount, joinDetails} from '../../../utils/text';
import {describeSegment} from '../guestLabels';

const maxPartySize = 100;

interface PrintCardsSheetProps {
  eventId: string;
  /** When absent, named cards are for every invited and accepted guest of `segment`. */
  guestIds?: string[];
  segment?: GuestSegment;
  onClose: () => void;
}

interface FormValues {
  kind: 'named' | 'numbered';
  numberedCount: string;
  partySize: number;
}

export function PrintCardsSheet({eventId, guestIds, segment = {}, onClose}: PrintCardsSheetProps) {
  const {t} = useTranslation();
  const subEvents = useSubEventSummaries(eventId);
  const {sharing} = useDevice();
  const form = useForm<FormValues>({
    defaultValues: {kind: 'named', numberedCount: '', partySize: 1},
  });
  const printCards = useSaveForm(form, {
    requests: buildCardRequests(eventId),
    convertToInput: values =>
      values.kind === 'named'
        ? {guestIds, ...segment}
        : {numberedCount: Number(values.numberedCount), partySize: values.partySize},
  });
  const kind = useController({control: form.control, name: 'kind'}).field;
  const partySize = useController({control: form.control, name: 'partySize'}).field;
  const namedCaption = guestIds
    ? t('announcements.send.selected', {
        count: guestIds.length,
        total: formatCount(guestIds.length),
      })
    : joinDetails(describeSegment(segment, subEvents), t('announcements.cards.everyone'));

  async function openPrintPage(values: FormValues) {
    const link = await printCards(values);
    await sharing.openUrl(link.url);
  }

  return (
    <FormSheet
      title={t('announcements.cards.title')}
      form={form}
      submitLabel={t('announcements.cards.submit')}
      onSubmit={openPrintPage}
      onClose={onClose}>
      <OptionList
        options={[
          {
            value: 'named',
            label: t('announcements.cards.named'),
            caption: namedCaption,
            icon: IdCard,
          },
          {
            value: 'numbered',
            label: t('announcements.cards.numbered'),
            caption: t('announcements.cards.numberedCaption'),
            icon: Hash,
          },
        ]}
        value={kind.value}
        onChange={kind.onChange}
      />
      {kind.value === 'numbered' && (
        <>
          <FormTextField
            control={form.control}
            name="numberedCount"
            label={t('announcements.cards.count')}
            rules={{validate: value => /^\d+$/.test(value) || t('announcements.cards.countError')}}
            maxLength={4}
            {...inputPresets.integer}
          />
          <DetailRow
            label={t('announcements.cards.admits')}
            control={
              <Stepper
                label={t('invitations.partySize')}
                value={partySize.value}
                min={1}
                max={maxPartySize}
                onChange={partySize.onChange}
              />
            }
          />
        </>
      )}
      <Text variant="caption" color="textSecondary">
        {t(`announcements.cards.hints.${kind.value}`)}
      </Text>
    </FormSheet>
  );
}
