import Clipboard from '@react-native-clipboard/clipboard';
import {Linking, Platform} from 'react-native';
import {Buffer} from 'react-native-quick-crypto';
import Share from 'react-native-share';
import type {Sharing} from '../types';

async function shareBase64(name: string, mimeType: string, base64: string): Promise<void> {
  await Share.open({
    url: `data:${mimeType};base64,${base64}`,
    type: mimeType,
    // On Android the library appends the extension of `type`.
    filename: Platform.OS === 'android' ? name.replace(/\.\w+$/, '') : name,
    useInternalStorage: true,
    failOnCancel: false,
  });
}

export const sharing: Sharing = {
  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },
  shareFile: ({name, mimeType, text}) =>
    shareBase64(name, mimeType, Buffer.from(text).toString('base64')),
  shareImage: ({name, base64}) => shareBase64(name, 'image/jpeg', base64),
  copyText: text => Clipboard.setString(text),
  openUrl: url => Linking.openURL(url),
  canOpenUrl: url => Linking.canOpenURL(url),
};
