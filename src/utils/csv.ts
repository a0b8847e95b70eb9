import type {SharedFile} from '../device/types';

/** Restores the byte order mark that the HTTP client strips. Without it, Excel garbles tone marks. */
export function buildCsvFile(name: string, text: string): SharedFile {
  return {name, mimeType: 'text/csv', text: text.replace(/^\uFEFF?/, '\uFEFF')};
}
