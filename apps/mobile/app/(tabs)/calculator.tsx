export { EmiScreen as default } from '@/features/calculator/EmiScreen';
