import {createUploadForm} from './uploads';

const tenMegabytes = 10 * 1024 * 1024;
const buildFile = byteCount => ({name: 'guests.csv', formValue: 'content', byteCount});

test('a file above the server’s limit is refused before it is sent', () => {
  expect(() => createUploadForm(buildFile(tenMegabytes + 1))).toThrow('The limit is 10 MB.');
});

test.each([tenMegabytes, undefined])('a file of %s bytes is sent', byteCount => {
  expect(createUploadForm(buildFile(byteCount)).getAll('file')).toEqual(['content']);
});
