export { QueueScreen as default } from '@/features/staff/QueueScreen';
