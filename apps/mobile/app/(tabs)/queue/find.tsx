export { FindLoanScreen as default } from '@/features/staff/FindLoanScreen';
