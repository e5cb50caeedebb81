import type { Loan } from '@edloan/domain/contract';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plane from 'lucide-react-native/icons/plane';
import School from 'lucide-react-native/icons/school';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { productName } from '@/shared/lib/display/loan';
import { useLoanEnding } from '@/shared/lib/queries';
import { IconTile } from '@/shared/ui/components/IconTile';
import { Text } from '@/shared/ui/components/Text';
import { useRoomForText } from '@/shared/ui/components/useRoomForText';

const productIcons = { student_international: Plane, student_domestic: GraduationCap, institution: School };

/** Which loan this is, and whose: a parent may be party to two. */
export function useLoanIdentity(loan: Loan | undefined): string | undefined {
  const { t } = useTranslation('loans');
  const ending = useLoanEnding(loan);
  return loan && t('card.identity', { ending, name: loan.borrower_name });
}

export function LoanIdentity({ loan }: { loan: Loan }) {
  const identity = useLoanIdentity(loan);
  const textRoom = useRoomForText(120);
  return (
    <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-2">
      <IconTile
        icon={productIcons[loan.product] ?? GraduationCap}
        tone={loan.status === 'closed' ? 'neutral' : 'info'}
      />
      <View style={textRoom}>
        <Text variant="lead">{productName(loan.product)}</Text>
        <Text variant="small" tone="muted">
          {identity}
        </Text>
      </View>
    </View>
  );
}
