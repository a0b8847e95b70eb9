import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import {useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {useGuestGroups, type GuestSegment} from '../../../api/guests';
import {useSeatingPlan} from '../../../api/seating';
import {useSubEventSummaries} from '../../../api/subEvents';
import {FilterPill} from '../../../components/inputs/FilterPill';
import {PillScroller} from '../../../components/inputs/PillScroller';
import {ChoiceSheet, type Choice} from '../../../components/overlays/ChoiceSheet';
import {convertSubEventToChoice} from '../../Sessions/sessionLabels';
import {describeSegment} from '../guestLabels';
import {convertGroupToChoice, convertTableToChoice} from './segmentChoices';

type Field = keyof GuestSegment;

const fields: Field[] = ['groupName', 'tableLabel', 'subEventId'];

interface SegmentPillsProps {
  eventId: string;
  segment: GuestSegment;
  onChange: (segment: GuestSegment) => void;
}

/** Chooses a group, a table and a sub-event, each once there is a choice. `children` are more pills for the row. */
export function SegmentPills({
  eventId,
  segment,
  onChange,
  children,
}: PropsWithChildren<SegmentPillsProps>) {
  const {t} = useTranslation();
  const [openField, setOpenField] = useState<Field>();
  const groups = useGuestGroups(eventId).data?.groups ?? [];
  const tables = useSeatingPlan(eventId).data?.tables ?? [];
  const subEvents = useSubEventSummaries(eventId);
  const hasChoices = {
    groupName: groups.length > 0,
    tableLabel: tables.length > 0,
    subEventId: subEvents.length > 0,
  };
  const shownFields = fields.filter(field => hasChoices[field] || segment[field] !== undefined);
  if (shownFields.length === 0 && !children) {
    return null;
  }

  function listChoices(field: Field): Choice[] {
    if (field === 'subEventId') {
      return subEvents.map(convertSubEventToChoice);
    }
    const choices =
      field === 'groupName' ? groups.map(convertGroupToChoice) : tables.map(convertTableToChoice);
    return [{value: '', title: describeSegment({[field]: ''})}, ...choices];
  }

  function renderPill(field: Field) {
    const label = describeSegment({[field]: segment[field]}, subEvents);
    return label ? (
      <FilterPill
        key={field}
        role="button"
        label={label}
        accessibilityLabel={t('guests.segment.clear', {label})}
        trailingIcon={X}
        isSelected
        onPress={() => onChange({...segment, [field]: undefined})}
      />
    ) : (
      <FilterPill
        key={field}
        role="button"
        label={t(`guests.segment.${field}`)}
        accessibilityLabel={t(`guests.segment.choose.${field}`)}
        trailingIcon={ChevronDown}
        isSelected={false}
        onPress={() => setOpenField(field)}
      />
    );
  }

  return (
    <>
      <PillScroller>
        {children}
        {shownFields.map(renderPill)}
      </PillScroller>
      {openField && (
        <ChoiceSheet
          title={t(`guests.segment.choose.${openField}`)}
          choices={listChoices(openField)}
          onChosen={({value}) => onChange({...segment, [openField]: value})}
          onClose={() => setOpenField(undefined)}
        />
      )}
    </>
  );
}
