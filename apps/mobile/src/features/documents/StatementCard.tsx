import {
  type Day,
  type FieldProblems,
  hasBothDays,
  isDay,
  lastFinancialYear,
  lastThreeMonths,
  type StatementPeriod,
  statementPeriodProblems,
  type TypedPeriod,
} from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { i18n } from '@/shared/lib/i18n';
import { useOnline } from '@/shared/lib/session';
import { Button } from '@/shared/ui/components/Button';
import { Card } from '@/shared/ui/components/Card';
import { Choices } from '@/shared/ui/components/Choices';
import { DateField } from '@/shared/ui/components/DateField';
import { Heading } from '@/shared/ui/components/Heading';

import { DownloadStatus } from './DownloadStatus';
import { useGetDocument } from './useGetDocument';

const PRESETS = { lastThreeMonths, lastFinancialYear };
const PRESET_NAMES = ['lastThreeMonths', 'lastFinancialYear'] as const;

function problemsOf(period: TypedPeriod, today: Day): FieldProblems<keyof StatementPeriod> {
  if (hasBothDays(period)) return statementPeriodProblems(period, today);
  const blank = isDay(period.period_from) ? 'period_to' : 'period_from';
  return { [blank]: i18n.t('documents:chooseDate') };
}

export function StatementCard({ loan: { id, as_of: today } }: { loan: Loan }) {
  const { t } = useTranslation('documents');
  const { get, ...status } = useGetDocument(id);
  const [choice, setChoice] = useState<keyof typeof PRESETS | TypedPeriod>('lastThreeMonths');
  // A range is often wrong between choosing its two ends, so it is judged only once asked for.
  const [asked, setAsked] = useState(false);
  const period = typeof choice === 'string' ? PRESETS[choice](today) : choice;
  const problems = problemsOf(period, today);

  const end = (name: keyof StatementPeriod) => ({
    value: period[name],
    max: today,
    error: asked ? problems[name] : undefined,
    onChange: (day: string) => setChoice({ ...period, [name]: day }),
  });
  function ask() {
    const valid = hasBothDays(period) && Object.keys(problems).length === 0;
    setAsked(!valid);
    if (valid) get({ kind: 'statement', ...period });
  }

  return (
    <Card className="gap-4">
      <Heading>{t('statement')}</Heading>
      <Choices
        hideLabel
        label={t('period')}
        options={PRESET_NAMES.map((value) => ({ value, label: t(value) }))}
        value={typeof choice === 'string' ? choice : null}
        onChange={setChoice}
      />
      <DateField label={t('from')} {...end('period_from')} />
      <DateField label={t('to')} hint={t('rangeHint')} {...end('period_to')} />
      <DownloadStatus {...status} />
      <Button
        icon={Download}
        label={t('getStatement')}
        disabled={!useOnline()}
        busy={status.busy}
        onPress={ask}
      />
    </Card>
  );
}
