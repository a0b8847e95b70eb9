import ImageResizer from '@bam.tech/react-native-image-resizer';
import {errorCodes, isErrorWithCode, keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {selectContact} from 'react-native-select-contact';
import type {Pickers} from '../types';

const maxImageSide = 1600;
const jpegQuality = 80;

/** iOS soon deletes its temporary copy of a picked file. Android's URI lasts as long as the activity. */
async function keepPickedFile(uri: string, fileName: string): Promise<string> {
  if (Platform.OS === 'android') {
    return uri;
  }
  const [copy] = await keepLocalCopy({files: [{uri, fileName}], destination: 'cachesDirectory'});
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for "${fileName}": ${copy.copyError}`);
  }
  return copy.localUri;
}

export const pickers: Pickers = {
  async pickContact() {
    const contact = await selectContact();
    if (!contact) {
      return null;
    }
    return {
      name: contact.name,
      phones: contact.phones.map(phone => phone.number),
      emails: contact.emails.map(email => email.address),
    };
  },

  async pickImage() {
    const result = await launchImageLibrary({mediaType: 'photo', selectionLimit: 1});
    if (result.errorCode) {
      throw new Error(`image picker failed with errorCode "${result.errorCode}"`);
    }
    const sourceUri = result.assets?.[0]?.uri;
    if (!sourceUri) {
      return null;
    }
    const {uri, name, size} = await ImageResizer.createResizedImage(
      sourceUri,
      maxImageSide,
      maxImageSide,
      'JPEG',
      jpegQuality,
      0, // rotation
      undefined, // outputPath
      false, // keepMeta
      {onlyScaleDown: true},
    );
    return {name, byteCount: size, formValue: {uri, name, type: 'image/jpeg'}};
  },

  async pickDocument() {
    try {
      // No type filter: Android file providers label CSV files inconsistently.
      const [file] = await pick();
      const name = file.name ?? 'document';
      const uri = await keepPickedFile(file.uri, name);
      return {
        name,
        byteCount: file.size ?? undefined,
        formValue: {uri, name, type: file.type ?? 'application/octet-stream'},
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
