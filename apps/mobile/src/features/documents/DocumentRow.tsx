import { formatPeriod } from '@edloan/domain';
import type { LoanDocument } from '@edloan/domain/contract';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { formatTimestamp } from '@/shared/lib/display/time';
import { ListRow } from '@/shared/ui/components/ListRow';
import { Text } from '@/shared/ui/components/Text';

interface DocumentRowProps {
  document: LoanDocument;
  disabled?: boolean;
  onPress: () => void;
}

export function DocumentRow({ document, ...press }: DocumentRowProps) {
  const { t } = useTranslation('documents');
  const { kind, period_from, period_to, published, generated_at } = document;
  const period = period_from && period_to ? formatPeriod({ period_from, period_to }) : undefined;
  return (
    <ListRow icon={FileText} title={t(kind)} detail={period} {...press}>
      <Text variant="small" tone="muted">
        {t(published ? 'publishedOn' : 'madeOn', { when: formatTimestamp(generated_at) })}
      </Text>
    </ListRow>
  );
}
