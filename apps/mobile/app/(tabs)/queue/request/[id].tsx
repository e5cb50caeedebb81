export { ReviewScreen as default } from '@/features/staff/ReviewScreen';
