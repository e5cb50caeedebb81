import { isEditable, requestBlock } from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import { memo, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';

import { ApiError } from '@/shared/lib/api';
import { maskedLoanNumber } from '@/shared/lib/display/loan';
import { refreshServerData } from '@/shared/lib/queries';
import { FormScreen } from '@/shared/ui/components/FormScreen';

import { useDraftPart } from '../drafts/store';
import { submitDraft } from '../drafts/submit';
import { FIELD_NAMES } from '../drafts/typedFields';
import { useDraftSync } from '../drafts/useDraftSync';
import { AmountSection } from './AmountSection';
import { FilesSection } from './FilesSection';
import { OpeningNotices, OutcomeNotice, type Setback } from './Notices';
import { PayeeSection } from './PayeeSection';
import { RequestActions } from './RequestActions';
import { ReviewSection } from './ReviewSection';
import { StepTabs } from './StepTabs';
import { usePinning } from './usePinning';
import { useRequestForm } from './useRequestForm';
import { type Step, useSteps } from './useSteps';

function firstStepWith(problems: object): Step {
  const names = FIELD_NAMES.filter((name) => name in problems);
  if (names.length === 0) return 'review';
  return names.every((name) => name.startsWith('payee')) ? 'payee' : 'amount';
}

/** Each card follows only the values that it shows, so a key press never draws the whole form. */
export const RequestForm = memo(function RequestForm({ id, loan }: { id: string; loan: Loan }) {
  const { t } = useTranslation('request');
  const status = useDraftPart(id, ({ server }) => server?.status ?? 'draft') ?? 'draft';
  const [setback, setSetback] = useState<Setback>();
  const [sending, setSending] = useState(false);
  const [preparing, setPreparing] = useState(false);
  const noteChange = useCallback(() => setSetback('changed'), []);
  const form = useRequestForm(id, loan, noteChange);
  const { current, scroller, measure, follow, goTo } = useSteps();
  const { pinned, measureBar } = usePinning();
  useDraftSync(id, loan.revision);

  // Unpinned, the reason is at the foot of the form.
  useEffect(() => {
    if (setback && !pinned) scroller.current?.scrollToEnd();
  }, [setback, pinned, scroller]);

  async function send() {
    Keyboard.dismiss();
    setSetback(undefined);
    setSending(true);
    try {
      if ((await submitDraft(id)) === 'done') return;
      form.setValue('declaration', false);
      setSetback('changed');
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // The limit or the open requests on this phone were out of date.
      if (!error.outcomeUnknown) void refreshServerData();
      const refused = FIELD_NAMES.filter((name) => name in error.fields);
      for (const name of refused) form.setError(name, { message: error.fields[name] });
      if (refused.length > 0) goTo(firstStepWith(error.fields));
      else if (error.kind !== 'cancelled') setSetback(error);
    } finally {
      setSending(false);
    }
  }

  // The first field at fault takes the focus. A browser scrolls to it; a phone does so only for a text field.
  const submit = () =>
    form.handleSubmit(send, (errors) => Platform.OS !== 'web' && goTo(firstStepWith(errors)))();
  const closed = !isEditable(status);
  const section = { form, loan, disabled: sending || closed };
  const actions = (
    <View className="gap-2" onLayout={measureBar('actions')}>
      <OutcomeNotice id={id} setback={setback} sending={sending} />
      {!closed && (
        <RequestActions
          id={id}
          again={status === 'returned'}
          blockedBy={requestBlock(loan, loan.as_of)?.message}
          preparing={preparing}
          sending={sending}
          onSubmit={submit}
        />
      )}
    </View>
  );

  return (
    <FormScreen
      title={t(status === 'draft' ? 'title' : 'editTitle')}
      subtitle={t('subtitle', { number: maskedLoanNumber(loan.loan_number) })}
      leave="close"
      scrollRef={scroller}
      onScroll={follow}
      pinned={
        pinned && (
          <View onLayout={measureBar('tabs')}>
            <StepTabs current={current} onChoose={goTo} />
          </View>
        )
      }
      actions={pinned && actions}
    >
      <View className="gap-4" onLayout={measure('amount')}>
        <OpeningNotices id={id} />
        <AmountSection {...section} />
      </View>
      <View onLayout={measure('payee')}>
        <PayeeSection {...section} />
      </View>
      <View onLayout={measure('files')}>
        <FilesSection id={id} disabled={section.disabled} preparing={preparing} onPreparing={setPreparing} />
      </View>
      <View className="gap-4" onLayout={measure('review')}>
        <ReviewSection {...section} />
        {!pinned && actions}
      </View>
    </FormScreen>
  );
});
