import { DashboardScreen } from '@/features/loans/dashboard/DashboardScreen';
import { RequestTrancheButton } from '@/features/tranches/form/RequestTrancheButton';
import { OpenRequest } from '@/features/tranches/tracking/OpenRequest';
import { ReturnedRequest } from '@/features/tranches/tracking/ReturnedRequest';

const slots = { RequestButton: RequestTrancheButton, OpenRequest, ReturnedRequest };

export default function DashboardRoute() {
  return <DashboardScreen slots={slots} />;
}
