import HandHeart from 'lucide-react-native/icons/hand-heart';
import Music from 'lucide-react-native/icons/music';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Board} from '../../../api/boardStream';
import type {Schemas} from '../../../api/types';
import {Icon} from '../../../components/graphics/Icon';
import {colors} from '../../../constants/colors';
import {formatGiftCount} from '../boardLabels';
import {CanvasText, CanvasTotal, labelProps} from './CanvasText';
import {FittedParagraph} from './FittedContent';

const totalGap = 24;

interface SummaryProps {
  board: Board;
  width: number;
}

export function GiftSummary({board, width}: SummaryProps) {
  const {t} = useTranslation();
  const {giftCount, totalKobo, settings} = board;
  const gifts = formatGiftCount(giftCount, board);
  const emptyCaption = t(settings.isGiftingOpen ? 'board.floorOpen' : 'board.floorClosed', {
    context: settings.giftStyle,
  });
  const caption = settings.hideAmounts
    ? t('board.bigScreen.hiddenTotalCaption')
    : t('board.bigScreen.totalCaption', {gifts});
  return (
    <>
      <CanvasText {...labelProps} size={36} align="center">
        {giftCount === 0 ? emptyCaption : caption}
      </CanvasText>
      <CanvasTotal
        kobo={totalKobo}
        textWithoutAmount={gifts}
        size={108}
        lineHeight={122}
        width={width - 2 * totalGap}
        color="accent"
        align="center"
      />
    </>
  );
}

export function RoundSummary({board, round, width}: SummaryProps & {round: Schemas['BoardRound']}) {
  const {t} = useTranslation();
  const {giftStyle} = board.settings;
  const padding = giftStyle === 'calm' ? 32 : 8;
  const contentWidth = width - 2 * padding;
  const roundWidth = (contentWidth * 4) / 7;
  return (
    <View style={{paddingHorizontal: padding}}>
      <View style={styles.kicker}>
        <Icon icon={giftStyle === 'calm' ? HandHeart : Music} color="primary" size={40} />
        <CanvasText size={34} weight="bold" color="primary">
          {t('board.round', {context: giftStyle})}
        </CanvasText>
      </View>
      <FittedParagraph role="heading" isDisplay size={72} height={78}>
        {round.title}
      </FittedParagraph>
      <View style={styles.totals}>
        <View style={{width: roundWidth}}>
          <CanvasText {...labelProps}>{t('board.bigScreen.roundTotal')}</CanvasText>
          <CanvasTotal
            kobo={round.totalKobo}
            textWithoutAmount={formatGiftCount(round.giftCount, board)}
            size={76}
            lineHeight={80}
            width={roundWidth - totalGap}
            color="accent"
          />
        </View>
        <View style={styles.eventTotal}>
          <CanvasText {...labelProps}>{t('board.bigScreen.eventTotal')}</CanvasText>
          <CanvasTotal
            kobo={board.totalKobo}
            textWithoutAmount={formatGiftCount(board.giftCount, board)}
            size={48}
            lineHeight={80}
            width={contentWidth - roundWidth - totalGap}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  kicker: {flexDirection: 'row', alignItems: 'center', gap: 14},
  totals: {flexDirection: 'row'},
  eventTotal: {
    flex: 1,
    paddingLeft: totalGap - 2,
    borderLeftWidth: 2,
    borderColor: colors.borderButtonOnDark,
  },
});
