import type {Schemas} from '../api/types';

/** Returns the address of an uploaded photo in a smaller `size`. */
export function buildImageUrl(url: string, size: Schemas['ImageSize']): string {
  return `${url}?size=${size}`;
}
