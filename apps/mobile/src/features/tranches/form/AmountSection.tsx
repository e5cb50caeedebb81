import { addDays, checkRequest, isDay, parseRupees, purposesFor } from '@edloan/domain';
import { startTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { problemText } from '@/shared/lib/display/problems';
import { amountInWords } from '@/shared/lib/display/speech';
import { useLocalToday } from '@/shared/lib/display/time';
import { Card } from '@/shared/ui/components/Card';
import { Choices } from '@/shared/ui/components/Choices';
import { DateField } from '@/shared/ui/components/DateField';
import { FactTile } from '@/shared/ui/components/FactTile';
import { FormField } from '@/shared/ui/components/FormField';
import { Heading } from '@/shared/ui/components/Heading';
import { RupeeField } from '@/shared/ui/components/RupeeField';

import { daysLeft, purposeName } from '../display';
import { fieldsOf, readField } from '../drafts/typedFields';
import { ForeignFee } from './ForeignFee';
import type { SectionProps } from './useRequestForm';

const DAYS_AHEAD = [3, 7, 14];

export function AmountSection({ form, loan, disabled }: SectionProps) {
  const { t } = useTranslation('request');
  const today = useLocalToday();
  const purposes = purposesFor(loan.product).map((value) => ({ value, label: purposeName(value) }));
  const quickDates = DAYS_AHEAD.map((count) => ({
    value: addDays(today, count),
    label: t('amount.inDays', { count }),
  }));

  // An amount over the limit or a date gone by is said at once. What is merely unfinished waits for Submit.
  function problemWith(name: 'amount' | 'needed_by', text: string) {
    // While it is being sent, the limit may already count this very request.
    if (disabled) return undefined;
    const value = readField(name, text);
    const problem = value && checkRequest(fieldsOf({ [name]: value }), loan, today)[name];
    return problem ? problemText(problem) : undefined;
  }

  return (
    <Card className="gap-4">
      <Heading>{t('amount.heading')}</Heading>
      <FactTile label={t('amount.limit')} paise={loan.available_limit} variant="title" tone="navy" />
      <View className="gap-1">
        <FormField control={form.control} name="amount">
          {(field) => {
            const paise = parseRupees(field.value);
            return (
              <RupeeField
                {...field}
                label={t('amount.label')}
                hint={paise ? amountInWords(paise) : t('amount.hint')}
                error={problemWith('amount', field.value) ?? field.error}
                disabled={disabled}
              />
            );
          }}
        </FormField>
        <ForeignFee form={form} disabled={disabled} />
      </View>
      <FormField control={form.control} name="purpose">
        {(field) => <Choices {...field} label={t('amount.purpose')} options={purposes} disabled={disabled} />}
      </FormField>
      <FormField control={form.control} name="needed_by">
        {(field) => (
          <View className="gap-2">
            <DateField
              {...field}
              label={t('amount.neededBy')}
              min={today}
              hint={isDay(field.value) ? daysLeft(field.value, today) : t('amount.dateHint')}
              error={problemWith('needed_by', field.value) ?? field.error}
              disabled={disabled}
            />
            <Choices
              hideLabel
              layout="segmented"
              label={t('amount.shortcuts')}
              options={quickDates}
              value={field.value}
              // The tap also takes the focus from a text field. Drawing both at once would make one long task.
              onChange={(day) => startTransition(() => field.onChange(day))}
              disabled={disabled}
            />
          </View>
        )}
      </FormField>
    </Card>
  );
}
