/** Fetched at the first use, to keep it out of the first download. */
export const loadCamera = () => import('expo-camera');
