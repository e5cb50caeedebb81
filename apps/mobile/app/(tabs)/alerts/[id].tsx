export { AlertScreen as default } from '@/features/alerts/AlertScreen';
