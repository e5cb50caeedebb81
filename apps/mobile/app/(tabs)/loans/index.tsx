export { DashboardScreen as default } from '@/features/loans/dashboard/DashboardScreen';
