export { AlertSettingsScreen as default } from '@/features/alerts/AlertSettingsScreen';
