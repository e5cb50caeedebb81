export { TabStack as default } from '@/shared/ui/connected/TabStack';

export const unstable_settings = { anchor: 'index' };
