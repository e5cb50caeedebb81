import { checkLoan } from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import { memo, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';

import { problemText } from '@/shared/lib/display/problems';
import { useLoanEnding } from '@/shared/lib/queries';
import { useOnline } from '@/shared/lib/session';
import { FormScreen } from '@/shared/ui/components/FormScreen';

import { activityOf, useActivity } from '../drafts/activity';
import { isRevision } from '../drafts/draft';
import { dispatch, readDraft, useDraftPart } from '../drafts/store';
import { submitDraft } from '../drafts/submit';
import { refreshDraft } from '../drafts/sync';
import { FIELD_NAMES } from '../drafts/typedFields';
import { AmountSection } from './AmountSection';
import { FilesSection } from './FilesSection';
import { OpeningNotices, OutcomeNotice } from './Notices';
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
  const again = useDraftPart(id, isRevision) ?? false;
  const closed = useDraftPart(id, ({ sync }) => sync.state === 'overtaken') ?? false;
  // Null both before and after the first autosave, which would otherwise draw the whole form in mid-word.
  const number = useDraftPart(id, ({ sync }) => sync.server?.number ?? null);
  const sending = useActivity(id, 'submitting');
  const ending = useLoanEnding(loan);
  const online = useOnline();
  const form = useRequestForm(id, loan);
  const { current, scroller, measure, follow, goTo } = useSteps();
  const { pinned, measureBar } = usePinning();

  useEffect(() => {
    if (online) refreshDraft(id);
  }, [id, online, loan.revision]);

  // Unpinned, the notice is at the foot of the form.
  const showNotice = useCallback(() => {
    if (!pinned) scroller.current?.scrollToEnd();
  }, [pinned, scroller]);

  async function send() {
    Keyboard.dismiss();
    await submitDraft(id);
    const notice = readDraft(id)?.notice;
    if (!notice || !activityOf(id).formOpen) return;
    if (notice.kind === 'changed') form.setValue('declaration', false);
    if (!notice.fields) return;
    for (const name of FIELD_NAMES)
      if (notice.fields[name]) form.setError(name, { message: notice.fields[name] });
    goTo(firstStepWith(notice.fields));
    dispatch(id, { type: 'noticeCleared' });
  }

  // The first field at fault takes the focus. A browser scrolls to it; a phone does so only for a text field.
  const submit = () =>
    form.handleSubmit(send, (errors) => Platform.OS !== 'web' && goTo(firstStepWith(errors)))();
  const block = checkLoan(loan, loan.as_of);
  const section = { form, loan, disabled: sending || closed };
  const actions = (
    <View className="gap-2" onLayout={measureBar('actions')}>
      {!sending && <OutcomeNotice id={id} onNews={showNotice} />}
      {!closed && (
        <RequestActions
          id={id}
          again={again}
          blockedBy={block ? problemText(block) : undefined}
          sending={sending}
          onSubmit={submit}
        />
      )}
    </View>
  );

  return (
    <FormScreen
      title={t(again ? 'editTitle' : 'title')}
      subtitle={t(number ? 'numberedSubtitle' : 'subtitle', { ending, number })}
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
        <FilesSection id={id} disabled={section.disabled} />
      </View>
      <View className="gap-4" onLayout={measure('review')}>
        <ReviewSection id={id} {...section} />
        {!pinned && actions}
      </View>
    </FormScreen>
  );
});
