export { MainTabs as default } from '@/shared/ui/connected/MainTabs';
