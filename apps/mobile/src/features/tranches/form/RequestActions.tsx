import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useOnline } from '@/shared/lib/session';
import { Button } from '@/shared/ui/components/Button';
import { ButtonRow } from '@/shared/ui/components/ButtonRow';
import { Text } from '@/shared/ui/components/Text';
import { leaveScreen } from '@/shared/ui/components/TitleBar';

import { useActivity } from '../drafts/activity';
import { isUploaded } from '../drafts/draft';
import { editDraft, failedToStore, readDraft, useDraftPart } from '../drafts/store';
import { transfers } from '../drafts/uploads';

interface RequestActionsProps {
  id: string;
  /** It is a Returned request. */
  again: boolean;
  /** Why the loan can take no request. */
  blockedBy: string | undefined;
  sending: boolean;
  onSubmit: () => void;
}

export function RequestActions({ id, again, blockedBy, sending, onSubmit }: RequestActionsProps) {
  const { t } = useTranslation('request');
  const online = useOnline();
  const preparing = useActivity(id, 'preparing');
  const waiting = useDraftPart(id, ({ files }) => files.filter((file) => !isUploaded(file))) ?? [];
  const anyFailed = useStore(transfers, (byKey) =>
    waiting.some(({ key, state }) => state === 'refused' || byKey[key]?.state === 'failed'),
  );

  function holdUp() {
    if (!online) return t('actions.offline');
    if (blockedBy) return blockedBy;
    if (anyFailed) return t('actions.uploadFailed');
    return preparing || waiting.length > 0 ? t('actions.uploading') : undefined;
  }
  const reason = sending ? undefined : holdUp();

  // Every key has been saved already, unless the phone was full.
  function save() {
    if (failedToStore(id)) editDraft(id, { type: 'touched' });
    if (failedToStore(id)) return;
    const draft = readDraft(id);
    leaveScreen();
    // She is shown where it will be waiting.
    if (draft?.editedAt && !again)
      router.navigate(`/loans/${draft.loanId}?tab=tranches`, { withAnchor: true });
  }

  return (
    <>
      {reason ? (
        <Text role="status" variant="small" tone="muted" className="text-center">
          {reason}
        </Text>
      ) : null}
      <ButtonRow>
        <Button variant="secondary" label={t('actions.save')} disabled={sending} onPress={save} />
        <Button
          label={t(again ? 'actions.resubmit' : 'actions.submit')}
          busy={sending}
          disabled={reason !== undefined}
          accessibilityHint={reason}
          onPress={onSubmit}
        />
      </ButtonRow>
    </>
  );
}
