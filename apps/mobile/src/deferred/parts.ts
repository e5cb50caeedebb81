// What the web build downloads after its first screen: all but Welcome, Sign-in and the dashboard.
// It must be one download, as Metro puts whatever two of them share, such as zod, back before the first screen.
export { AlertScreen } from '@/features/alerts/AlertScreen';
export { AlertSettingsScreen } from '@/features/alerts/AlertSettingsScreen';
export { InboxScreen } from '@/features/alerts/InboxScreen';
export { EmiScreen } from '@/features/calculator/EmiScreen';
export { PayScreen } from '@/features/loans/pay/PayScreen';
export { PrepayScreen } from '@/features/loans/prepay/PrepayScreen';
export { ProfileScreen } from '@/features/profile/ProfileScreen';
export { FindLoanScreen } from '@/features/staff/FindLoanScreen';
export { PostEventScreen } from '@/features/staff/PostEventScreen';
export { PublishScreen } from '@/features/staff/PublishScreen';
export { RatesScreen } from '@/features/staff/RatesScreen';
export { StaffLoanScreen } from '@/features/staff/StaffLoanScreen';
export { DraftKeeper } from '@/features/tranches/drafts/DraftKeeper';
export { RequestScreen } from '@/features/tranches/form/RequestScreen';
export { QueueScreen } from '@/features/tranches/review/QueueScreen';
export { ReviewScreen } from '@/features/tranches/review/ReviewScreen';
export { TrancheScreen } from '@/features/tranches/tracking/TrancheScreen';
export { ViewerScreen } from '@/features/viewer/ViewerScreen';
export * as wire from '@/shared/lib/api/wire';

export { LoanRoute } from './LoanRoute';
export { SignedOutCalculator } from './SignedOutCalculator';
