import {useTranslation} from 'react-i18next';
import {colors} from '../../constants/colors';
import {themeColors} from '../../constants/themes';
import {toPluralValues} from '../Guests/guestLabels';
import type {ChartProps} from './ChartCard';
import {createSlice, ShareChart} from './ShareChart';

export function ShopChart({report: {shop}}: ChartProps) {
  const {t} = useTranslation();
  if (!shop) {
    return null;
  }
  return (
    <ShareChart
      title={t('analytics.shop.title', toPluralValues(shop.orderCount))}
      totalKobo={shop.orderedKobo}
      note={t('analytics.shop.note')}
      slices={[
        createSlice(t('analytics.shop.online'), shop.onlineKobo, themeColors.plum),
        createSlice(t('analytics.recorded.cash'), shop.cashKobo, themeColors.emerald),
        createSlice(t('analytics.recorded.transfers'), shop.transferKobo, themeColors.indigo),
        createSlice(
          t('analytics.shop.owed', toPluralValues(shop.owingCount)),
          shop.owedKobo,
          colors.accent,
        ),
      ]}
    />
  );
}
