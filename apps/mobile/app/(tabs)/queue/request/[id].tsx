export { ReviewScreen as default } from '@/features/tranches/review/ReviewScreen';
