import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import type {useSprayPage} from '../../api/sprays';
import type {StackRoutes} from '../../navigation/types';

/**
 * Replaces the Spray screen with the fund that its event leads with.
 * Only the first response decides, so a later poll never takes a form from its giver.
 */
export function useLeadFund(
  {isGeneralGift, previousPaymentId, ...giverParams}: StackRoutes['Spray'],
  {data, isFetchedAfterMount}: ReturnType<typeof useSprayPage>,
): void {
  const navigation = useNavigation();
  const hasDecided = useRef(Boolean(isGeneralGift || previousPaymentId));
  const fundId = data?.leadFundId;

  useEffect(() => {
    if (hasDecided.current) {
      return;
    }
    hasDecided.current = isFetchedAfterMount || fundId !== undefined;
    if (fundId && navigation.isFocused()) {
      navigation.dispatch(
        StackActions.replace('Contribute', {...giverParams, fundId, isLeadFund: true}),
      );
    }
  });
}
