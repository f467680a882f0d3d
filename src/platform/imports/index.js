import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Viewfinder } from './Viewfinder.js';

export const importPlatform = {
  camera: {
    Viewfinder,
    hasPermission: async () => (await getCameraPermissionsAsync()).granted,
    requestPermission: async () => (await requestCameraPermissionsAsync()).granted,
  },
};
