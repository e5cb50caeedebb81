export { PayScreen as default } from '@/features/loans/pay/PayScreen';
