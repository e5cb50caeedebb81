export { StaffLoanScreen as default } from '@/features/staff/StaffLoanScreen';
