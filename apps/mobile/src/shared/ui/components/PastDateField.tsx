import { type Day, daysBetween, isDay } from '@edloan/domain';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from './DateField';
import { Notice } from './Notice';

const LONG_AGO_DAYS = 31;

/** The date of an entry. A wrong year is allowed by the rules but moves real money, so an old date is pointed out. */
export function PastDateField({ today, ...field }: ComponentProps<typeof DateField> & { today: Day }) {
  const { t } = useTranslation('staff');
  const days = isDay(field.value) ? daysBetween(field.value, today) : 0;
  return (
    <>
      <DateField {...field} max={today} />
      {days > LONG_AGO_DAYS && <Notice tone="warning" message={t('longAgo', { days })} />}
    </>
  );
}
