import {useState} from 'react';
import {convertToApiError} from '../../../api/errors';
import type {Schemas} from '../../../api/types';

type PricedTier = Pick<Schemas['TicketTier'], 'priceKobo' | 'discountedPriceKobo'>;

/** The terms on which one ticket is ordered. */
interface Offer {
  regularKobo: number;
  payableKobo: number;
  discount?: Schemas['AppliedDiscount'];
}

export function getPayableKobo(tier: PricedTier): number {
  return tier.discountedPriceKobo ?? tier.priceKobo;
}

/**
 * Returns the current offer of `tier`. `holdOffer` keeps it from changing until its order has an
 * answer: the order may have used up the code, and a retry must still be the same request.
 */
export function useOffer(tier: PricedTier, discount?: Schemas['AppliedDiscount']) {
  const [heldOffer, setHeldOffer] = useState<Offer>();
  const offer = heldOffer ?? {
    regularKobo: tier.priceKobo,
    payableKobo: getPayableKobo(tier),
    discount: tier.discountedPriceKobo === undefined ? undefined : discount,
  };

  async function holdOffer<Result>(order: Promise<Result>): Promise<Result> {
    setHeldOffer(offer);
    try {
      const result = await order;
      setHeldOffer(undefined);
      return result;
    } catch (error) {
      if (convertToApiError(error).isClientError) {
        setHeldOffer(undefined);
      }
      throw error;
    }
  }

  return {offer, holdOffer};
}
