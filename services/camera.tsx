import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import * as Linking from 'expo-linking';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** `blocked` is a permanent refusal, which only Settings can undo. */
export type CameraAccess = 'granted' | 'requestable' | 'blocked';

export interface CameraService {
  getAccess(): Promise<CameraAccess>;
  /** Shows the system prompt, or opens Settings when access is blocked. */
  requestAccess(): Promise<CameraAccess>;
  /** Fills its parent with the back camera's picture. The camera runs while it is mounted. */
  Viewfinder: ComponentType;
}

function toCameraAccess({ granted, canAskAgain }: PermissionResponse): CameraAccess {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

async function getAccess(): Promise<CameraAccess> {
  return toCameraAccess(await Camera.getCameraPermissionsAsync());
}

async function requestAccess(): Promise<CameraAccess> {
  if ((await getAccess()) !== 'blocked') {
    return toCameraAccess(await Camera.requestCameraPermissionsAsync());
  }
  await Linking.openSettings();
  return getAccess();
}

function Viewfinder(): ReactElement {
  return <CameraView facing="back" style={StyleSheet.absoluteFill} />;
}

export const camera: CameraService = { getAccess, requestAccess, Viewfinder };
