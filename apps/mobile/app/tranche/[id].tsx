export { TrancheScreen as default } from '@/features/tranches/TrancheScreen';
