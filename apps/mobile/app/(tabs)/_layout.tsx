import { WithdrawalWatch } from '@/features/documents/WithdrawalWatch';
import { MainTabs } from '@/shared/ui/connected/MainTabs';

export default function TabsLayout() {
  return (
    <>
      <WithdrawalWatch />
      <MainTabs />
    </>
  );
}
