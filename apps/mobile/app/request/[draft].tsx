export { RequestScreen as default } from '@/features/tranches/form/RequestScreen';
