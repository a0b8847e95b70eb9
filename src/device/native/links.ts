import {Linking} from 'react-native';
import type {LinkSource} from '../types';

export const links: LinkSource = {
  subscribe(listener) {
    Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', ({url}) => listener(url));
    return () => subscription.remove();
  },
};
