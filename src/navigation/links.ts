import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'zustand';
import {useLinkStore} from '../context/services';

/** Matches a guest page of any host, or ariya://. React Native's URL class parses only http(s). */
const linkPattern = /^(?:https?:\/\/[^/]+|ariya:\/)\/([ise])\/([\w-]+)\/?(?:[?#]|$)/;

function parseLink(url: string) {
  const [, pageType, id] = linkPattern.exec(url) ?? [];
  switch (pageType) {
    case 'i':
      return StackActions.push('Invitation', {token: id});
    case 's':
      return StackActions.push('Spray', {publicSlug: id});
    case 'e':
      return StackActions.push('PublicEvent', {eventId: id});
    default:
      return undefined;
  }
}

/** Opens the link that the app received. It is mounted after sign-in, so a link waits until then. */
export function useIncomingLink(): void {
  const navigation = useNavigation();
  const linkStore = useLinkStore();
  const {pendingUrl} = useStore(linkStore);

  useEffect(() => {
    const action = pendingUrl && parseLink(pendingUrl);
    if (action) {
      linkStore.setState({pendingUrl: undefined});
      navigation.dispatch(action);
    }
  }, [pendingUrl, linkStore, navigation]);
}
