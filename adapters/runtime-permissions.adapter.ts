import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { PermissionsAndroid, type Permission } from 'react-native';

import type {
  PermissionAnswer,
  PermissionName,
  RuntimePermissions,
} from '@/types/permissions.types';
import type { KeyValueStorage } from '@/types/preferences.types';

interface PermissionGroup {
  isGranted(): Promise<boolean>;
  requestAccess(): Promise<PermissionAnswer>;
}

function createPermissionGroup(permissions: Permission[]): PermissionGroup {
  return {
    async isGranted() {
      const results = await Promise.all(permissions.map((name) => PermissionsAndroid.check(name)));
      return results.every(Boolean);
    },
    async requestAccess() {
      const resultsByName = await PermissionsAndroid.requestMultiple(permissions);
      const results = permissions.map((name) => resultsByName[name]);
      if (results.every((result) => result === 'granted')) return 'allowed';
      return results.includes('never_ask_again') ? 'blocked' : 'denied';
    },
  };
}

const PERMISSION_GROUPS: Record<PermissionName, PermissionGroup> = {
  phone: createPermissionGroup([
    'android.permission.CALL_PHONE',
    'android.permission.READ_PHONE_STATE',
  ]),
  callLog: createPermissionGroup([
    'android.permission.READ_CALL_LOG',
    'android.permission.WRITE_CALL_LOG',
  ]),
  contacts: createPermissionGroup([
    'android.permission.READ_CONTACTS',
    'android.permission.WRITE_CONTACTS',
  ]),
  // `status` also covers the switch in Settings, which is all that exists before Android 13.
  notifications: {
    isGranted: async () => (await getPermissionsAsync()).status === 'granted',
    async requestAccess() {
      const { status, granted, canAskAgain } = await requestPermissionsAsync();
      if (status === 'granted') return 'allowed';
      return canAskAgain && !granted ? 'denied' : 'blocked';
    },
  },
};

function getAnswerKey(name: PermissionName): string {
  return `permissionAnswer.${name}`;
}

/** Android reports only whether a permission is granted, so the last answer is stored here. */
export function createRuntimePermissions(keyValueStorage: KeyValueStorage): RuntimePermissions {
  return {
    async getStatus(name) {
      if (await PERMISSION_GROUPS[name].isGranted()) return 'allowed';
      const lastAnswer = await keyValueStorage.getItem(getAnswerKey(name));
      if (lastAnswer === null) return 'notRequested';
      return lastAnswer === 'blocked' ? 'blocked' : 'denied';
    },
    async requestPermission(name) {
      const answer = await PERMISSION_GROUPS[name].requestAccess();
      await keyValueStorage.setItem(getAnswerKey(name), answer);
      return answer;
    },
  };
}
