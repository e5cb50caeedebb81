export { deviceId as signInDeviceId } from '@/shared/lib/device/deviceId';
