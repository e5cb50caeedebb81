import { type OPEN_STATUSES, stepsToCome, type TrancheStatus } from '@edloan/domain';
import type { Customer, Loan, TrancheDetail, TrancheEvent } from '@edloan/domain/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatTimestamp } from '@/shared/lib/display/time';
import { i18n } from '@/shared/lib/i18n';
import { useSession } from '@/shared/lib/session';
import { Text } from '@/shared/ui/components/Text';
import { palette, stateColours } from '@/shared/ui/theme';

import { type ShownStatus, statusName } from '../display';
import { TimelineStep } from './TimelineStep';
import { statusLook } from './TrancheStatusChip';

type StepAhead = (typeof OPEN_STATUSES)[number] | 'disbursed';

function moverName(event: TrancheEvent, reader: Customer | undefined, loan: Loan | undefined): string {
  if (event.actor === reader?.id) return i18n.t('tranches:timeline.you');
  if (event.actor_name) return event.actor_name;
  if (event.actor_role === 'lender') return i18n.t('tranches:timeline.lender');
  if (event.actor_role === 'borrower') return loan?.borrower_name ?? i18n.t('tranches:timeline.borrower');
  return i18n.t('tranches:timeline.yourCoApplicant');
}

function Remark({ status, note, current }: { status: ShownStatus; note: string; current: boolean }) {
  const { t } = useTranslation('tranches');
  const { strong, soft } = stateColours[current ? statusLook(status).tone : 'neutral'];
  return (
    <View accessible className="gap-0.5 rounded-field p-3" style={{ backgroundColor: palette[soft] }}>
      <Text variant="caps" tone={strong}>
        {t(
          status === 'rejected'
            ? 'timeline.reason'
            : status === 'submitted'
              ? 'timeline.note'
              : 'timeline.remark',
        )}
      </Text>
      <Text variant={current ? 'body' : 'small'} selectable>
        {note}
      </Text>
    </View>
  );
}

interface RequestTimelineProps {
  request: TrancheDetail;
  loan: Loan | undefined;
  /** Goes in the current step's card. */
  children?: ReactNode;
}

/** Every move with its time, its maker and its remark, then the steps still to come. */
export function RequestTimeline({ request, loan, children }: RequestTimelineProps) {
  const { t } = useTranslation('tranches');
  const reader = useSession().customer ?? undefined;
  const { events, status } = request;
  const ahead = stepsToCome(status) as StepAhead[];
  const stepName = (from: TrancheStatus, to: ShownStatus) =>
    from === 'returned' && to === 'submitted' ? t('timeline.resubmitted') : statusName(to);

  return (
    <View role="list" aria-label={t('timeline.label')}>
      {events.map((event, index) => {
        const current = index === events.length - 1;
        const isCancellation = event.kind === 'payout_cancelled';
        const step = isCancellation ? 'payout_cancelled' : event.to_status;
        // A cancellation's note is the server's own sentence, for apps that do not know its kind.
        const note = isCancellation ? null : event.note;
        return (
          <TimelineStep
            key={event.id}
            status={step}
            when={current ? 'current' : 'past'}
            last={current && ahead.length === 0}
          >
            <View accessible className="gap-0.5">
              <Text variant={current ? 'lead' : 'strong'} tone={current ? 'navy' : 'ink'}>
                {stepName(event.from_status, step)}
              </Text>
              <Text variant="small" tone="muted">
                {t('timeline.line', { when: formatTimestamp(event.at), who: moverName(event, reader, loan) })}
              </Text>
            </View>
            {note ? <Remark status={step} note={note} current={current} /> : null}
            {current && children}
          </TimelineStep>
        );
      })}
      {ahead.map((step, index) => (
        <TimelineStep key={step} status={step} when="ahead" last={index === ahead.length - 1}>
          <View accessible className="gap-0.5">
            <Text variant="strong" tone="muted">
              {stepName(status, step)}
            </Text>
            <Text variant="small" tone="muted">
              {t(index === 0 ? 'timeline.next' : 'timeline.later', { what: t(`timeline.ahead.${step}`) })}
            </Text>
          </View>
        </TimelineStep>
      ))}
    </View>
  );
}
