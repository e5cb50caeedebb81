import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLender } from '@/shared/lib/queries';
import { Card } from '@/shared/ui/components/Card';
import { Fact } from '@/shared/ui/components/Fact';
import { SectionLabel } from '@/shared/ui/components/SectionLabel';
import { Text } from '@/shared/ui/components/Text';

/** Whom to ask about a request, and the number to quote. */
export function SupportCard({ number }: { number: string }) {
  const { t } = useTranslation('tranches');
  const about = useLender().data;
  return (
    <>
      <SectionLabel>{t('help.title')}</SectionLabel>
      <Card className="gap-3">
        {about?.support_contact ? (
          <View className="gap-0.5">
            <Text variant="small" tone="muted">
              {t('help.contact', { lender: about.lender_name })}
            </Text>
            <Text variant="lead" selectable>
              {about.support_contact}
            </Text>
          </View>
        ) : null}
        <Fact label={t('help.number')} value={number} />
      </Card>
    </>
  );
}
