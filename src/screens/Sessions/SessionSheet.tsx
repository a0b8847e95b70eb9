import {addHours} from 'date-fns/addHours';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildSubEventRequests, type SubEvent} from '../../api/subEvents';
import type {Schemas} from '../../api/types';
import {FormSheet} from '../../components/forms/FormSheet';
import {FormTextField} from '../../components/forms/FormTextField';
import {useSaveForm} from '../../components/forms/useSaveForm';
import {Card} from '../../components/layout/Card';
import {DividedRows} from '../../components/layout/Divider';
import {Text} from '../../components/text/Text';
import {formatDateTime} from '../../utils/dates';
import {joinDetails} from '../../utils/text';
import {EndRow, StartRow} from '../Events/form/TimeRows';
import {AudienceField} from './AudienceField';

const maxTitleLength = 100;
const maxVenueLength = 200;

type SessionValues = Required<Omit<Schemas['SubEventInput'], 'hasTables'>>;

interface SessionSheetProps {
  event: Schemas['Event'];
  /** Without it, the sheet adds a sub-event. */
  subEvent?: SubEvent;
  /** Runs after the sheet has closed. */
  onSaved: (saved: SubEvent) => void;
  onRemove: (subEvent: SubEvent) => void;
  onClose: () => void;
}

export function SessionSheet({event, subEvent, onSaved, onRemove, onClose}: SessionSheetProps) {
  const {t} = useTranslation();
  const form = useForm({
    defaultValues: subEvent ? convertToValues(subEvent) : createDefaultValues(event),
  });
  const saveSubEvent = useSaveForm(form, {
    requests: buildSubEventRequests(event.id),
    recordId: subEvent?.id,
    convertToInput: values =>
      values.isForEveryone ? {...values, groupNames: [], tierIds: []} : values,
  });
  const saved = useRef<SubEvent>(undefined);

  async function submitValues(values: SessionValues) {
    saved.current = await saveSubEvent(values);
  }

  function finishClosing() {
    onClose();
    if (saved.current) {
      onSaved(saved.current);
    }
  }

  return (
    <FormSheet
      title={t(subEvent ? 'sessions.form.editTitle' : 'sessions.add')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={submitValues}
      secondaryAction={
        subEvent && {
          label: t('common.remove'),
          variant: 'danger',
          requiresNetwork: true,
          onPress: () => onRemove(subEvent),
        }
      }
      onClose={finishClosing}>
      <FormTextField
        control={form.control}
        name="title"
        label={t('sessions.form.name')}
        placeholder={t('sessions.form.namePlaceholder')}
        maxLength={maxTitleLength}
      />
      <Card variant="muted" hasRows>
        <DividedRows>
          <StartRow />
          <EndRow />
        </DividedRows>
      </Card>
      <FormTextField
        control={form.control}
        name="venue"
        label={t('events.form.venue')}
        placeholder={t('events.form.placeholders.venue')}
        maxLength={maxVenueLength}
      />
      <AudienceField
        eventId={event.id}
        label={t('sessions.form.audience')}
        hint={t('sessions.form.audienceHint')}
      />
      {!subEvent && event.status !== 'draft' && (
        <Text variant="caption" color="textSecondary">
          {t('sessions.form.acceptedHint')}
        </Text>
      )}
      {!subEvent && !event.subEvents && (
        <FormTextField
          control={form.control}
          name="originalTitle"
          label={t('sessions.form.originalName')}
          placeholder={t('sessions.form.originalPlaceholder')}
          hint={joinDetails(formatDateTime(event.startAt), event.venue)}
          maxLength={maxTitleLength}
          isOptional
        />
      )}
    </FormSheet>
  );
}

/** Repeats the hours of the last sub-event on the next day. */
function createDefaultValues(event: Schemas['Event']): SessionValues {
  const last = event.subEvents?.at(-1) ?? event;
  return {
    title: '',
    startAt: addHours(last.startAt, 24).toISOString(),
    endAt: addHours(last.endAt, 24).toISOString(),
    venue: event.venue,
    isForEveryone: true,
    groupNames: [],
    tierIds: [],
    originalTitle: '',
  };
}

function convertToValues(subEvent: SubEvent): SessionValues {
  const {title, startAt, endAt, venue, isForEveryone, groupNames, tierIds} = subEvent;
  return {title, startAt, endAt, venue, isForEveryone, groupNames, tierIds, originalTitle: ''};
}
