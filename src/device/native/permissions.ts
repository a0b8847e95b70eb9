import {Platform} from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
  type PermissionStatus,
} from 'react-native-permissions';
import type {PermissionManager} from '../types';

const systemPermissions =
  Platform.OS === 'ios'
    ? {camera: PERMISSIONS.IOS.CAMERA, contacts: PERMISSIONS.IOS.CONTACTS}
    : {camera: PERMISSIONS.ANDROID.CAMERA, contacts: PERMISSIONS.ANDROID.READ_CONTACTS};

function isGranted(status: PermissionStatus): boolean {
  return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
}

export const permissions: PermissionManager = {
  requestPermission: async name => isGranted(await request(systemPermissions[name])),
  checkPermission: async name => isGranted(await check(systemPermissions[name])),
  openSettings: () => openSettings(),
};
