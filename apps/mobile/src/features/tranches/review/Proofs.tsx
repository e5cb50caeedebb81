import { ATTACHMENT_TYPES, MAX_ATTACHMENTS } from '@edloan/domain';
import { type Attachment, attachmentReply, doneReply, type TrancheDetail } from '@edloan/domain/contract';
import { useMutation } from '@tanstack/react-query';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api, upload } from '@/shared/lib/api';
import { pathOf, refreshServerData, useKeyedWrite, writeFailure } from '@/shared/lib/queries';
import { type PickedFile, pickFiles } from '@/shared/lib/services/picker';
import { useOnline } from '@/shared/lib/session';
import { Button } from '@/shared/ui/components/Button';
import { ConfirmDialog } from '@/shared/ui/components/ConfirmDialog';
import { FieldFrame } from '@/shared/ui/components/FieldFrame';
import { ProgressBar } from '@/shared/ui/components/ProgressBar';
import { SectionLabel } from '@/shared/ui/components/SectionLabel';

import { FileList } from '../parts/FileList';

function AddProof({ requestId }: { requestId: string }) {
  const { t } = useTranslation('review');
  const online = useOnline();
  const [progress, setProgress] = useState(0);
  const write = useKeyedWrite(`proof/${requestId}`, (file: PickedFile, idempotencyKey) =>
    upload(pathOf('staff/tranches', requestId, '/proof'), attachmentReply, {
      file: { ...file, mime: file.mime ?? 'application/octet-stream' },
      idempotencyKey,
      onProgress: setProgress,
    }),
  );
  async function choose() {
    const [file] = await pickFiles({ types: ATTACHMENT_TYPES });
    setProgress(0);
    if (file) write.mutate(file, { onSuccess: () => void refreshServerData() });
  }

  return (
    <FieldFrame hint={t('proof.hint')} error={write.error ? writeFailure(write.error) : undefined}>
      <Button
        variant="secondary"
        icon={Paperclip}
        label={t('proof.add')}
        busy={write.isPending}
        disabled={!online}
        onPress={choose}
      />
      {write.isPending && <ProgressBar fraction={progress} label={t('proof.progress')} />}
    </FieldFrame>
  );
}

function WithdrawProof({ proof }: { proof: Attachment }) {
  const { t } = useTranslation('review');
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const write = useMutation({
    mutationFn: () => api.delete(pathOf('staff/proofs', proof.id), doneReply),
    onSettled: refreshServerData,
  });
  const name = proof.file_name;

  return (
    <>
      <Button
        compact
        variant="quiet"
        label={t('proof.withdraw', { name })}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        visible={asking}
        title={t('proof.withdrawTitle')}
        message={t('proof.withdrawMessage', { name })}
        confirmLabel={t('proof.withdrawConfirm')}
        cancelLabel={t('proof.keep')}
        busy={write.isPending}
        error={write.error?.message}
        onCancel={() => setAsking(false)}
        onConfirm={() => write.mutate()}
      />
    </>
  );
}

/** The proofs of a Disbursed request, for staff to add and withdraw. */
export function Proofs({ request: { id, proofs } }: { request: TrancheDetail }) {
  const { t } = useTranslation('tranches');
  return (
    <>
      <SectionLabel>{t('files.proofs')}</SectionLabel>
      {proofs.length > 0 && <FileList files={proofs} />}
      {proofs.map((proof) => (
        <WithdrawProof key={proof.id} proof={proof} />
      ))}
      {proofs.length < MAX_ATTACHMENTS && <AddProof requestId={id} />}
    </>
  );
}
