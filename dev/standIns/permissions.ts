import type {PermissionManager} from '../../src/device/types';

const storageKey = 'arePermissionsDenied';

export function arePermissionsDenied(): boolean {
  return sessionStorage.getItem(storageKey) === 'true';
}

export function setPermissionsDenied(areDenied: boolean): void {
  sessionStorage.setItem(storageKey, String(areDenied));
}

export const permissions: PermissionManager = {
  requestPermission: async () => !arePermissionsDenied(),
  checkPermission: async () => !arePermissionsDenied(),
  openSettings: async () => setPermissionsDenied(false),
};
