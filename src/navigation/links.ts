import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'zustand';
import {useIsUsher, useLinkStore, useSession} from '../context/services';

/** Matches a guest page of any host, or ariya://. React Native's URL class parses only http(s). */
const linkPattern = /^(?:https?:\/\/[^/]+|ariya:\/)\/([ijsedgto])\/([\w-]+)(\/shop)?\/?(?:[?#]|$)/;

/** Returns the token of a gate link anywhere in `text`, which can be a whole pasted message. */
export function findGateToken(text: string): string | undefined {
  return /\/g\/([\w-]+)/.exec(text)?.[1];
}

export function parseLink(
  url: string,
  {isSignedIn, isUsher}: {isSignedIn: boolean; isUsher: boolean},
) {
  const [, prefix = '', id, suffix = ''] = linkPattern.exec(url) ?? [];
  const pageType = prefix + suffix;
  if (pageType === 'g') {
    return StackActions.push('JoinGate', {token: id});
  }
  if (isUsher || (!isSignedIn && pageType !== 'j' && pageType !== 'o')) {
    return undefined;
  }
  switch (pageType) {
    case 'i':
      return StackActions.push('Invitation', {token: id});
    case 'j':
      return StackActions.push('InviteLink', {token: id});
    case 's':
      return StackActions.push('Spray', {publicSlug: id});
    case 'e':
      return StackActions.push('PublicEvent', {eventId: id});
    case 'd':
      return StackActions.push('DiscountLink', {token: id});
    case 'e/shop':
      return StackActions.push('Shopping', {eventId: id});
    case 'i/shop':
      return StackActions.push('InvitationShop', {token: id});
    case 'o':
      return StackActions.push(isSignedIn ? 'BuyerOrder' : 'SignedOutOrder', {token: id});
    case 't':
      return StackActions.push('EventDashboard', {eventId: id});
    default:
      return undefined;
  }
}

/**
 * Opens the link that the app received. A gate link opens at once. Any other waits until an usher
 * has left and, unless it is an invite link or an order, for sign-in.
 */
export function useIncomingLink(): void {
  const navigation = useNavigation();
  const linkStore = useLinkStore();
  const {pendingUrl} = useStore(linkStore);
  const isSignedIn = useSession(state => Boolean(state.session));
  const isUsher = useIsUsher();

  useEffect(() => {
    const action = pendingUrl && parseLink(pendingUrl, {isSignedIn, isUsher});
    if (action) {
      linkStore.setState({pendingUrl: undefined});
      navigation.dispatch(action);
    }
  }, [pendingUrl, isSignedIn, isUsher, linkStore, navigation]);
}
