export { InboxScreen as default } from '@/features/alerts/InboxScreen';
