import ImageResizer from '@bam.tech/react-native-image-resizer';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {selectContact} from 'react-native-select-contact';
import {pickers} from './pickers';

jest.mock('@bam.tech/react-native-image-resizer', () => ({createResizedImage: jest.fn()}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-select-contact', () => ({selectContact: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  isErrorWithCode: error => 'code' in error,
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
}));

describe('pickContact', () => {
  test('returns every number of the contact', async () => {
    selectContact.mockResolvedValue({
      name: 'Bísí',
      phones: [{number: '0803'}, {number: '0805'}],
      emails: [],
    });

    expect(await pickers.pickContact()).toEqual({
      name: 'Bísí',
      phones: ['0803', '0805'],
      emails: [],
    });
  });

  test('returns null on cancellation', async () => {
    selectContact.mockResolvedValue(null);

    expect(await pickers.pickContact()).toBeNull();
  });

  test('rejects when access is denied', async () => {
    selectContact.mockRejectedValue(new Error('no permission'));

    await expect(pickers.pickContact()).rejects.toThrow('no permission');
  });
});

describe('pickImage', () => {
  test('returns the resized copy, not the original', async () => {
    launchImageLibrary.mockResolvedValue({assets: [{uri: 'file:///original.heic'}]});
    ImageResizer.createResizedImage.mockResolvedValue({
      uri: 'file:///resized.jpg',
      name: 'resized.jpg',
    });

    expect((await pickers.pickImage()).formValue).toEqual({
      uri: 'file:///resized.jpg',
      name: 'resized.jpg',
      type: 'image/jpeg',
    });
  });

  test('does not enlarge a small photo', async () => {
    launchImageLibrary.mockResolvedValue({assets: [{uri: 'file:///small.jpg'}]});
    ImageResizer.createResizedImage.mockResolvedValue({});

    await pickers.pickImage();

    expect(ImageResizer.createResizedImage.mock.lastCall[8]).toEqual({onlyScaleDown: true});
  });

  test('returns null on cancellation', async () => {
    launchImageLibrary.mockResolvedValue({didCancel: true});

    expect(await pickers.pickImage()).toBeNull();
  });

  test('rejects when access is denied', async () => {
    launchImageLibrary.mockResolvedValue({errorCode: 'permission'});

    await expect(pickers.pickImage()).rejects.toThrow('permission');
  });
});

describe('pickDocument', () => {
  beforeEach(() => {
    pick.mockResolvedValue([{uri: 'picked://1', name: 'guests.csv', type: 'text/csv', size: 2048}]);
    keepLocalCopy.mockResolvedValue([{status: 'success', localUri: 'file:///caches/guests.csv'}]);
  });

  test('returns a URI that outlasts the temporary copy on iOS', async () => {
    expect((await pickers.pickDocument()).formValue.uri).toBe(
      Platform.select({ios: 'file:///caches/guests.csv', android: 'picked://1'}),
    );
  });

  test('returns the size of the file', async () => {
    expect((await pickers.pickDocument()).byteCount).toBe(2048);
  });

  test('gives a file without a name or type both, which Android needs for an upload', async () => {
    pick.mockResolvedValue([{uri: 'content://1', name: null, type: null}]);

    expect((await pickers.pickDocument()).formValue).toMatchObject({
      name: 'document',
      type: 'application/octet-stream',
    });
  });

  test('returns null on cancellation', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await pickers.pickDocument()).toBeNull();
  });

  test('rejects when the file cannot be opened', async () => {
    pick.mockRejectedValue({code: 'UNABLE_TO_OPEN_FILE_TYPE'});

    await expect(pickers.pickDocument()).rejects.toEqual({code: 'UNABLE_TO_OPEN_FILE_TYPE'});
  });
});
