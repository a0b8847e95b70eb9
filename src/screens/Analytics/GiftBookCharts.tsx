import {useTranslation} from 'react-i18next';
import {colors} from '../../constants/colors';
import {themeColors} from '../../constants/themes';
import {toPluralValues} from '../Guests/guestLabels';
import type {ChartProps} from './ChartCard';
import {createSlice, ShareChart} from './ShareChart';

export function RecordedChart({report: {recorded}}: ChartProps) {
  const {t} = useTranslation();
  const {cashKobo, transferKobo, chequeKobo, itemCount} = recorded;
  const totalKobo = cashKobo + transferKobo + chequeKobo;
  if (totalKobo === 0 && itemCount === 0) {
    return null;
  }
  return (
    <ShareChart
      title={t('analytics.recorded.title')}
      totalKobo={totalKobo}
      note={t('analytics.recorded.note', toPluralValues(itemCount))}
      slices={[
        createSlice(t('analytics.recorded.cash'), cashKobo, themeColors.emerald),
        createSlice(t('analytics.recorded.transfers'), transferKobo, themeColors.indigo),
        createSlice(t('analytics.recorded.cheques'), chequeKobo, themeColors.wine),
      ]}
    />
  );
}

export function PledgeChart({report: {pledges}}: ChartProps) {
  const {t} = useTranslation();
  if (pledges.count === 0) {
    return null;
  }
  return (
    <ShareChart
      title={t('analytics.pledges.title')}
      totalKobo={pledges.amountKobo}
      note={t('analytics.pledges.note')}
      slices={[
        createSlice(t('analytics.pledges.paid'), pledges.paidKobo, themeColors.emerald),
        createSlice(t('analytics.pledges.balance'), pledges.balanceKobo, colors.accent),
      ]}
    />
  );
}
