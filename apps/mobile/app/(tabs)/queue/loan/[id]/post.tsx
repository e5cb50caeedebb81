export { PostEventScreen as default } from '@/features/staff/PostEventScreen';
