import type {Board} from '../../api/boardStream';
import type {Schemas} from '../../api/types';
import {i18n} from '../../locales/i18n';
import {formatCount} from '../../utils/text';

/** Gifts are called sprays only in the festive style, and while all of them are. */
export function formatGiftCount(count: number, {giftCount, sprayCount, settings}: Board): string {
  const areSprays = settings.giftStyle === 'festive' && sprayCount === giftCount;
  return i18n.t(areSprays ? 'board.sprays' : 'board.gifts', {
    count,
    formattedCount: formatCount(count),
  });
}

export function formatHeadline(
  gift: Schemas['BoardGift'],
  giftStyle: Schemas['GiftStyle'],
): string {
  const kind = gift.kind === 'spray' && giftStyle === 'calm' ? 'contribution' : gift.kind;
  return i18n.t(`board.headlines.${kind}`, {name: gift.displayName});
}

export function formatGiftKind(
  {kind}: Schemas['BoardGift'],
  giftStyle: Schemas['GiftStyle'],
): string {
  return kind === 'spray'
    ? i18n.t('board.kinds.spray', {context: giftStyle})
    : i18n.t(`board.kinds.${kind}`);
}
