import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'zustand';
import {useLinkStore, useSession} from '../context/services';

/** Matches a guest page of any host, or ariya://. React Native's URL class parses only http(s). */
const linkPattern = /^(?:https?:\/\/[^/]+|ariya:\/)\/([ijse])\/([\w-]+)\/?(?:[?#]|$)/;

function parseLink(url: string, isSignedIn: boolean) {
  const [, pageType, id] = linkPattern.exec(url) ?? [];
  if (!isSignedIn && pageType !== 'j') {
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
    default:
      return undefined;
  }
}

/** Opens the link that the app received. Every link but an invite link waits for sign-in. */
export function useIncomingLink(): void {
  const navigation = useNavigation();
  const linkStore = useLinkStore();
  const {pendingUrl} = useStore(linkStore);
  const isSignedIn = useSession(state => Boolean(state.session));

  useEffect(() => {
    const action = pendingUrl && parseLink(pendingUrl, isSignedIn);
    if (action) {
      linkStore.setState({pendingUrl: undefined});
      navigation.dispatch(action);
    }
  }, [pendingUrl, isSignedIn, linkStore, navigation]);
}
