import { Platform } from 'react-native';
import { PERMISSIONS, request } from 'react-native-permissions';

/** It asks the user, unless they have already answered for good. */
export const cameraPermission = () =>
  request(Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA);
