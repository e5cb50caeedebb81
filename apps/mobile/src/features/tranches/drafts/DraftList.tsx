import { formatRupees } from '@edloan/domain';
import type { Loan, Tranche } from '@edloan/domain/contract';
import { router } from 'expo-router';
import FilePen from 'lucide-react-native/icons/file-pen-line';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { formatTimestamp } from '@/shared/lib/display/time';
import { useSession } from '@/shared/lib/session';
import { ConfirmDialog } from '@/shared/ui/components/ConfirmDialog';
import { IconButton } from '@/shared/ui/components/IconButton';
import { IconTile } from '@/shared/ui/components/IconTile';
import { RowGroup } from '@/shared/ui/components/RowGroup';
import { SectionLabel } from '@/shared/ui/components/SectionLabel';
import { Text } from '@/shared/ui/components/Text';

import { useActivity } from './activity';
import { deleteDraft } from './deletion';
import { type Draft, isRevision, isUploaded, needsSync } from './draft';
import { readTyped } from './typedFields';
import { useDrafts } from './useDrafts';

function kindOf(draft: Draft) {
  if (draft.sync.state === 'unconfirmed') return 'unconfirmed';
  return isRevision(draft) ? 'changes' : 'draft';
}

/** What still stands between the draft and the server, so that "saved" never says more than is so. */
function useCaveat(draft: Draft) {
  const preparing = useActivity(draft.id, 'preparing');
  const refusals = useActivity(draft.id, 'refusals');
  if (preparing) return 'preparing';
  if (kindOf(draft) === 'unconfirmed') return undefined;
  if (draft.notice?.kind === 'notSent' || draft.notice?.kind === 'refused') return 'notSubmitted';
  if (refusals.length > 0 || draft.files.some(({ state }) => state === 'refused')) return 'fileRefused';
  if (needsSync(draft)) return 'onlyHere';
  return draft.files.every(isUploaded) ? undefined : 'filesWaiting';
}

function DraftRow({ draft, onDelete }: { draft: Draft; onDelete: () => void }) {
  const { t } = useTranslation('request');
  const locked = useSession().state !== 'active';
  const { amount, payee_name } = readTyped(draft.typed);
  const title = amount === null ? t('drafts.noAmount') : formatRupees(amount);
  const kind = kindOf(draft);
  const caveat = useCaveat(draft);
  return (
    <View className="flex-row items-center pr-2">
      <Pressable
        role="button"
        disabled={locked}
        onPress={() => router.navigate(`/request/${draft.id}?loan=${draft.loanId}`)}
        className="flex-1 flex-row flex-wrap items-center gap-3 py-3 pl-4 active:opacity-60"
      >
        <IconTile icon={FilePen} tone={kind === 'unconfirmed' ? 'warning' : 'info'} />
        <View className="max-w-full grow basis-40 gap-0.5">
          <Text variant="strong">{title}</Text>
          {payee_name && <Text variant="small">{payee_name}</Text>}
          <Text variant="small" tone={kind === 'unconfirmed' ? 'warning' : 'muted'}>
            {t(`drafts.${kind}.state`, { when: formatTimestamp(draft.editedAt ?? 0) })}
          </Text>
          {caveat && (
            <Text variant="small" tone="warning">
              {t(`drafts.caveats.${caveat}`)}
            </Text>
          )}
        </View>
      </Pressable>
      <IconButton
        icon={Trash}
        tone="muted"
        label={t('drafts.deleteOne', { title })}
        disabled={locked}
        onPress={onDelete}
      />
    </View>
  );
}

/** A loan's unsent requests, from this phone and from the server. It draws nothing when there are none. */
export function DraftList({ loan, serverDrafts }: { loan: Pick<Loan, 'id'>; serverDrafts: Tranche[] }) {
  const { t } = useTranslation('request');
  const drafts = useDrafts(loan.id, serverDrafts);
  const [doomedId, setDoomedId] = useState<string>();
  const doomed = drafts.find(({ id }) => id === doomedId);
  if (drafts.length === 0) return null;

  return (
    <View className="gap-4">
      <SectionLabel>{t('drafts.title')}</SectionLabel>
      <RowGroup>
        {drafts.map((draft) => (
          <DraftRow key={draft.id} draft={draft} onDelete={() => setDoomedId(draft.id)} />
        ))}
      </RowGroup>
      {doomed && (
        <ConfirmDialog
          visible
          destructive
          title={t('drafts.deleteTitle')}
          message={t(`drafts.${kindOf(doomed)}.warning`)}
          confirmLabel={t('drafts.delete')}
          cancelLabel={t('drafts.keep')}
          onConfirm={() => {
            setDoomedId(undefined);
            deleteDraft(doomed);
          }}
          onCancel={() => setDoomedId(undefined)}
        />
      )}
    </View>
  );
}
