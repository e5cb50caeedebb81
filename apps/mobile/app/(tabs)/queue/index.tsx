export { QueueScreen as default } from '@/features/tranches/review/QueueScreen';
