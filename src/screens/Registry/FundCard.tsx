import HandHeart from 'lucide-react-native/icons/hand-heart';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {Card} from '../../components/layout/Card';
import {IconBadge} from '../../components/graphics/IconBadge';
import {ListRow} from '../../components/lists/ListRow';
import {ProgressBar} from '../../components/indicators/Progress';
import {Text} from '../../components/text/Text';
import {colors} from '../../constants/colors';
import {spacing} from '../../constants/layout';
import {formatNaira} from '../../utils/money';
import {FundAmounts} from './FundAmounts';
import {getReceivedKobo} from './fundParts';

export function FundCard({fund, action}: {fund: Schemas['Fund']; action: ReactNode}) {
  const {t} = useTranslation();
  return (
    <Card hasRows>
      <ListRow
        title={fund.title}
        caption={
          fund.goalKobo === undefined
            ? undefined
            : t('registry.fund.progress', {
                raised: formatNaira(getReceivedKobo(fund) ?? 0),
                goal: formatNaira(fund.goalKobo),
              })
        }
        avatar={<IconBadge icon={HandHeart} tone="info" />}
        action={action}
      />
      <View style={styles.figures}>
        <View style={styles.progress}>
          <View style={styles.bar}>
            <ProgressBar
              label={fund.title}
              value={fund.percentage}
              total={100}
              color={colors.info}
            />
          </View>
          <Text variant="caption" weight="semibold" isNumeric>
            {t('registry.percentage', {percentage: fund.percentage})}
          </Text>
        </View>
        <FundAmounts fund={fund} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {gap: spacing.sm, marginBottom: spacing.lg},
  progress: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  bar: {flex: 1},
});
