import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Crown from 'lucide-react-native/icons/crown';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/graphics/Icon';
import {StatusChip} from '../../components/indicators/StatusChip';
import {Card} from '../../components/layout/Card';
import {Text} from '../../components/text/Text';
import {colors, tones, type Tone} from '../../constants/colors';
import {radii, spacing} from '../../constants/layout';
import {useCurrentUser} from '../../context/services';
import {getInitials} from '../../utils/text';

/** `firstName` is the new host's, or empty. */
export function RoleChangeCard({firstName}: {firstName: string}) {
  const {t} = useTranslation();
  const user = useCurrentUser();
  return (
    <Card variant="brand" style={styles.card}>
      <Person
        name={t('handover.roles.you')}
        change={t('handover.roles.becomeCoHost')}
        tone="onBrand">
        <Text weight="semibold" allowFontScaling={false}>
          {getInitials(user.displayName)}
        </Text>
      </Person>
      <Icon icon={ArrowRight} color="textBrand" />
      <Person
        name={firstName || t('handover.roles.newHost')}
        change={t('handover.roles.becomesHost')}
        tone="accent">
        <Icon icon={Crown} />
      </Person>
    </Card>
  );
}

interface PersonProps {
  name: string;
  change: string;
  tone: Tone;
}

function Person({name, change, tone, children}: PropsWithChildren<PersonProps>) {
  return (
    <View accessible style={styles.person}>
      <View aria-hidden style={[styles.circle, {backgroundColor: colors[tones[tone].background]}]}>
        {children}
      </View>
      <Text weight="semibold" align="center" numberOfLines={1}>
        {name}
      </Text>
      <StatusChip label={change} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm},
  person: {flex: 1, alignItems: 'center', gap: spacing.xs},
  circle: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
