export { PublishScreen as default } from '@/features/staff/PublishScreen';
