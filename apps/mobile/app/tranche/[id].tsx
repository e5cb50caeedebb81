export { TrancheScreen as default } from '@/features/tranches/tracking/TrancheScreen';
