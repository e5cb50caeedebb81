export { PrepayScreen as default } from '@/features/loans/prepay/PrepayScreen';
