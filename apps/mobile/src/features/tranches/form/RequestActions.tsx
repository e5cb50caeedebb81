import { router } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnline } from '@/shared/lib/session';
import { Button } from '@/shared/ui/components/Button';
import { ButtonRow } from '@/shared/ui/components/ButtonRow';
import { Text } from '@/shared/ui/components/Text';
import { leaveScreen } from '@/shared/ui/components/TitleBar';

import { unsentFiles } from '../drafts/draft';
import { editDraft, failedToStore, readDraft, useDraftPart } from '../drafts/store';
import { transfers } from '../drafts/uploads';

interface RequestActionsProps {
  id: string;
  /** It is a Returned request. */
  again: boolean;
  /** Why the loan can take no request. */
  blockedBy: string | undefined;
  preparing: boolean;
  sending: boolean;
  onSubmit: () => void;
}

export function RequestActions({ id, again, blockedBy, preparing, sending, onSubmit }: RequestActionsProps) {
  const { t } = useTranslation('request');
  const online = useOnline();
  const waiting = useDraftPart(id, unsentFiles) ?? [];
  const anyFailed = useSyncExternalStore(transfers.subscribe, () =>
    waiting.some(({ key }) => transfers.get()[key]?.state === 'failed'),
  );

  function holdUp() {
    if (!online) return t('actions.offline');
    if (anyFailed) return t('actions.uploadFailed');
    return preparing || waiting.length > 0 ? t('actions.uploading') : blockedBy;
  }
  const reason = sending ? undefined : holdUp();

  // Every key has been saved already, unless the phone was full.
  function save() {
    const isAtRisk = () => failedToStore(readDraft(id));
    if (isAtRisk()) editDraft(id, () => ({}));
    if (isAtRisk()) return;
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
