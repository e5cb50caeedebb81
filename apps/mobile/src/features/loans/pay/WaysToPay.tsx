import { formatRupees, type Paise, upiLink, USUAL_UPI_LIMIT } from '@edloan/domain';
import type { About } from '@edloan/domain/contract';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '@/shared/ui/components/Button';
import { CopyableFact } from '@/shared/ui/components/CopyableFact';
import { Notice } from '@/shared/ui/components/Notice';
import { Text } from '@/shared/ui/components/Text';

import { Section } from '../Section';

interface WaysToPayProps {
  lender: About;
  amount: Paise;
  loanNumber: string;
}

export function WaysToPay({ lender, amount, loanNumber }: WaysToPayProps) {
  const { t } = useTranslation('loans');
  const { lender_name: name, payment_upi_id: upiId, payment_details: details, support_contact } = lender;
  return (
    <>
      {upiId ? (
        <Section title={t('pay.upi')}>
          {amount > 0 && <UpiButton upiId={upiId} payeeName={name} amount={amount} note={loanNumber} />}
          <CopyableFact label={t('pay.upiId')} value={upiId} />
        </Section>
      ) : null}
      {details ? (
        <Section title={t('pay.details', { lender: name })}>
          <CopyableFact label={t('pay.detailsLabel')} value={details} long />
        </Section>
      ) : null}
      {!upiId && !details && (
        <Section title={t('pay.ask', { lender: name })}>
          <Text tone="muted">{t('pay.noDetails')}</Text>
          {support_contact ? <CopyableFact label={t('pay.contact')} value={support_contact} /> : null}
        </Section>
      )}
    </>
  );
}

function UpiButton(payment: Parameters<typeof upiLink>[0]) {
  const { t } = useTranslation('loans');
  const [failed, setFailed] = useState(false);
  return (
    <>
      <Button
        icon={ExternalLink}
        label={t('pay.openUpi', { amount: formatRupees(payment.amount) })}
        onPress={() => Linking.openURL(upiLink(payment)).catch(() => setFailed(true))}
      />
      {failed && <Notice tone="warning" message={t('pay.noUpiApp')} />}
      {payment.amount > USUAL_UPI_LIMIT && (
        <Text variant="small" tone="muted">
          {t('pay.upiLimit', { amount: formatRupees(USUAL_UPI_LIMIT) })}
        </Text>
      )}
    </>
  );
}
