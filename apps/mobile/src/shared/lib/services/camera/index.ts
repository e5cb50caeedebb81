import * as camera from 'expo-camera';

export type CameraLibrary = Pick<typeof camera, 'Camera' | 'CameraView'>;

export const loadCamera = async (): Promise<CameraLibrary> => camera;
