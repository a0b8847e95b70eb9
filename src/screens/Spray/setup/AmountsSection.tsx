import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/layout/Card';
import {FittedNumber} from '../../../components/text/FittedNumber';
import {DiamondBand} from '../../../components/graphics/GiftNote';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {Text} from '../../../components/text/Text';
import {radii, spacing} from '../../../constants/layout';
import {getNoteColors} from '../../../constants/notes';
import {formatNaira} from '../../../utils/money';
import {AmountsSheet} from './AmountsSheet';

export function AmountsSection({config}: {config: Schemas['SprayConfig']}) {
  const {t} = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const startEditing = () => setIsEditing(true);
  const limits = [
    {label: t('spray.setup.minimum'), kobo: config.minKobo},
    {label: t('spray.setup.maximum'), kobo: config.maxKobo},
  ];

  return (
    <>
      <SectionHeader
        title={t('spray.setup.presets')}
        action={{label: t('spray.setup.edit'), onPress: startEditing}}
      />
      <View style={styles.row}>
        {config.presetsKobo.map(presetKobo => (
          <PresetTile
            key={presetKobo}
            presetKobo={presetKobo}
            isWide={config.presetsKobo.length > 4}
          />
        ))}
      </View>
      <View style={styles.row}>
        {limits.map(({label, kobo}) => (
          <Card key={label} onPress={startEditing} style={styles.limit}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <FittedNumber variant="bodyLarge">{formatNaira(kobo)}</FittedNumber>
          </Card>
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        {t('spray.setup.fees')}
      </Text>
      {isEditing && <AmountsSheet config={config} onClose={() => setIsEditing(false)} />}
    </>
  );
}

function PresetTile({presetKobo, isWide}: {presetKobo: number; isWide: boolean}) {
  const noteColors = getNoteColors(presetKobo);
  return (
    <View
      style={[styles.tile, isWide && styles.wideTile, {backgroundColor: noteColors.background}]}>
      <View aria-hidden style={styles.band}>
        <Svg width="100%" height="100%" viewBox="0 0 120 22" preserveAspectRatio="none">
          <DiamondBand top={0} noteColors={noteColors} />
        </Svg>
      </View>
      <View style={styles.tileAmount}>
        <FittedNumber variant="bodyLarge" align="center">
          {formatNaira(presetKobo)}
        </FittedNumber>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {flexGrow: 1, flexBasis: '20%', borderRadius: radii.badge, overflow: 'hidden'},
  wideTile: {flexBasis: '30%'},
  band: {height: 14},
  tileAmount: {paddingVertical: spacing.md, paddingHorizontal: 2},
  limit: {flex: 1, paddingVertical: spacing.md, borderRadius: radii.control},
});
