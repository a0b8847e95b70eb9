import Clipboard from '@react-native-clipboard/clipboard';
import {Linking, Platform} from 'react-native';
import {Buffer} from 'react-native-quick-crypto';
import Share from 'react-native-share';
import type {Sharing} from '../types';

export const sharing: Sharing = {
  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },
  async shareFile({name, mimeType, text}) {
    await Share.open({
      url: `data:${mimeType};base64,${Buffer.from(text).toString('base64')}`,
      type: mimeType,
      // On Android the library appends the extension of `type`.
      filename: Platform.OS === 'android' ? name.replace(/\.\w+$/, '') : name,
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
  copyText: text => Clipboard.setString(text),
  openUrl: url => Linking.openURL(url),
};
