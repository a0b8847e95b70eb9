import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import type {Schemas} from '../../api/types';
import {Pattern} from '../../components/covers/Pattern';
import {StatusChip} from '../../components/indicators/StatusChip';
import {Text} from '../../components/text/Text';
import {colors, type Tone} from '../../constants/colors';
import {radii, shadows, spacing} from '../../constants/layout';
import {themeColors} from '../../constants/themes';
import {TierSessions} from './TierSessions';

const stubs = [
  {pattern: 'aso-oke-stripe', themeColor: themeColors.wine},
  {pattern: 'adire-rings', themeColor: themeColors.indigo},
  {pattern: 'gele-fan', themeColor: themeColors.bronze},
  {pattern: 'adire-grid', themeColor: themeColors.emerald},
  {pattern: 'gele-fan', themeColor: themeColors.plum},
] as const;

const statusTones: Record<Schemas['TicketTierStatus'], Tone> = {
  on_sale: 'success',
  reserved: 'warning',
  scheduled: 'info',
  sold_out: 'neutral',
  ended: 'neutral',
  archived: 'neutral',
};

export function getStub(tierIndex: number) {
  return stubs[tierIndex % stubs.length] ?? stubs[0];
}

interface TierFrameProps {
  tier: Schemas['TicketTier'];
  tierIndex: number;
  isSelected?: boolean;
}

/** A tier drawn as a ticket: a cloth stub, a perforation, then its name, status and `children`. */
export function TierFrame({
  tier,
  tierIndex,
  isSelected,
  children,
}: PropsWithChildren<TierFrameProps>) {
  const {t} = useTranslation();
  return (
    <View style={[styles.frame, isSelected && styles.selected]}>
      <View aria-hidden style={styles.stub}>
        <Pattern {...getStub(tierIndex)} tileSize={128} />
        <View style={styles.perforation}>
          <Svg width={2} height="100%">
            <Line
              x1={1}
              x2={1}
              y1={0}
              y2="100%"
              stroke={colors.surface}
              strokeWidth={2}
              strokeDasharray="6 6"
            />
          </Svg>
        </View>
      </View>
      <View style={styles.body}>
        <View style={styles.heading}>
          <Text variant="bodyLarge" weight="semibold" style={styles.name}>
            {tier.name}
          </Text>
          <StatusChip
            tone={statusTones[tier.status]}
            label={t(`tickets.statuses.${tier.status}`)}
          />
        </View>
        {children}
        {tier.subEvents && <TierSessions subEvents={tier.subEvents} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selected: {borderColor: colors.textBrand, boxShadow: `0 0 0 1px ${colors.textBrand}`},
  stub: {
    width: '21%',
    maxWidth: 96,
    borderTopLeftRadius: radii.card - 1,
    borderBottomLeftRadius: radii.card - 1,
    overflow: 'hidden',
  },
  perforation: {position: 'absolute', top: 0, right: 0, bottom: 0},
  body: {flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  name: {flexShrink: 1},
});
