import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

export const askCameraAccess = async () => (await Camera.requestCameraPermissionsAsync()).granted;

export const hasCameraAccess = async () => (await Camera.getCameraPermissionsAsync()).granted;

export const openSettings = () => Linking.openSettings();
