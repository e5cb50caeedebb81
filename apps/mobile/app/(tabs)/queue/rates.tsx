export { RatesScreen as default } from '@/features/staff/RatesScreen';
