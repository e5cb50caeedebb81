export { RequestScreen as default } from '@/features/request/RequestScreen';
