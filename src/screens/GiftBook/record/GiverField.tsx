import Handshake from 'lucide-react-native/icons/handshake';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInput} from 'react-native';
import {useGiverSuggestions} from '../../../api/giftBook';
import {usePledgeSuggestions} from '../../../api/pledges';
import type {Schemas} from '../../../api/types';
import {Avatar} from '../../../components/graphics/Avatar';
import {IconBadge} from '../../../components/graphics/IconBadge';
import {inputPresets} from '../../../components/inputs/inputPresets';
import {TextField} from '../../../components/inputs/TextField';
import {Card} from '../../../components/layout/Card';
import {DividedRows} from '../../../components/layout/Divider';
import {ListRow} from '../../../components/lists/ListRow';
import {spacing} from '../../../constants/layout';
import {i18n} from '../../../locales/i18n';
import {formatNaira} from '../../../utils/money';
import {joinDetails} from '../../../utils/text';
import {useDebouncedValue} from '../../../utils/useDebouncedValue';
import {formatTable} from '../../Guests/guestLabels';

const minSearchLength = 2;
const maxNameLength = 100;

export interface Giver {
  name: string;
  /** Set while `name` is that of a chosen guest. */
  guestId?: string;
  /** Set while `name` is that of a chosen pledge. */
  pledge?: Schemas['Pledge'];
}

interface GiverFieldProps {
  eventId: string;
  value: Giver;
  label?: string;
  placeholder?: string;
  /** Also suggests the open pledges that match the name. */
  canPayPledge?: boolean;
  error?: string;
  onChange: (giver: Giver) => void;
  ref?: Ref<TextInput>;
}

function describePledge(label: string, {fundTitle, balanceKobo}: Schemas['Pledge']): string {
  const balance = i18n.t('giftBook.record.pledgeBalance', {amount: formatNaira(balanceKobo)});
  return joinDetails(label, fundTitle, balance);
}

/** A name that is typed, or chosen among the guests who match it. */
export function GiverField({
  eventId,
  value,
  label = i18n.t('giftBook.record.giver'),
  placeholder = i18n.t('giftBook.record.giverPlaceholder'),
  canPayPledge = false,
  error,
  onChange,
  ref,
}: GiverFieldProps) {
  const {t} = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const typedName = value.name.trim();
  const hint =
    canPayPledge && value.pledge
      ? describePledge(t('giftBook.record.linkedPledge'), value.pledge)
      : value.guestId && t('giftBook.record.linkedGuest');

  function changeName(name: string) {
    setIsChoosing(true);
    onChange({name});
  }

  function chooseGiver(giver: Giver) {
    setIsChoosing(false);
    onChange(giver);
  }

  return (
    <View style={styles.field}>
      <TextField
        {...inputPresets.name}
        ref={ref}
        label={label}
        placeholder={placeholder}
        hint={hint}
        error={error}
        maxLength={maxNameLength}
        value={value.name}
        onChangeText={changeName}
      />
      {isChoosing && typedName.length >= minSearchLength && (
        <Suggestions
          eventId={eventId}
          typedName={typedName}
          canPayPledge={canPayPledge}
          onChoose={chooseGiver}
        />
      )}
    </View>
  );
}

interface SuggestionsProps {
  eventId: string;
  typedName: string;
  canPayPledge: boolean;
  onChoose: (giver: Giver) => void;
}

/** Shows nothing while nothing matches or the reads fail, because the typed name is enough. */
function Suggestions({eventId, typedName, canPayPledge, onChoose}: SuggestionsProps) {
  const {t} = useTranslation();
  const search = useDebouncedValue(typedName);
  const guests = useGiverSuggestions(eventId, search).data ?? [];
  const pledgesQuery = usePledgeSuggestions(eventId, search, canPayPledge);
  const pledges = canPayPledge ? pledgesQuery.data ?? [] : [];
  if (guests.length === 0 && pledges.length === 0) {
    return null;
  }
  return (
    <Card hasRows style={styles.suggestions}>
      <DividedRows>
        {pledges.map(pledge => (
          <ListRow
            key={pledge.id}
            title={pledge.displayName}
            maxTitleLines={2}
            caption={describePledge(t('giftBook.record.payPledge'), pledge)}
            avatar={<IconBadge icon={Handshake} tone="warning" />}
            onPress={() => onChoose({name: pledge.displayName, guestId: pledge.guestId, pledge})}
          />
        ))}
        {guests.map(({id, name, groupName, tableLabel}) => (
          <ListRow
            key={id}
            title={name}
            maxTitleLines={2}
            caption={joinDetails(
              t('giftBook.record.onGuestList'),
              groupName,
              formatTable(tableLabel),
            )}
            avatar={<Avatar name={name} />}
            onPress={() => onChoose({name, guestId: id})}
          />
        ))}
        <ListRow
          title={t('giftBook.record.useTypedName', {name: typedName})}
          maxTitleLines={2}
          caption={t('giftBook.record.notOnGuestList')}
          avatar={<IconBadge icon={Plus} tone="neutral" />}
          onPress={() => onChoose({name: typedName})}
        />
      </DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
  suggestions: {paddingHorizontal: spacing.md},
});
