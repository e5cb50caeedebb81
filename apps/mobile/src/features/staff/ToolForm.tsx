import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnline } from '@/shared/lib/session';
import { Button, type ButtonAction } from '@/shared/ui/components/Button';
import { ConfirmDialog } from '@/shared/ui/components/ConfirmDialog';
import { FormScreen } from '@/shared/ui/components/FormScreen';
import { Notice } from '@/shared/ui/components/Notice';
import { leaveScreen } from '@/shared/ui/components/TitleBar';

interface ToolFormProps {
  title: string;
  subtitle?: string;
  action: ButtonAction;
  busy: boolean;
  /** Something is typed that has not been sent. */
  unsent: boolean;
  failure?: string;
  /** What the last send did. It shows until more is typed. */
  done?: string;
  children: ReactNode;
}

/** The frame of a staff tool: its button, the outcome beside it, and a question before typed text is lost. */
export function ToolForm({ action, busy, unsent, failure, done, children, ...titles }: ToolFormProps) {
  const { t } = useTranslation(['staff', 'tranches']);
  const online = useOnline();
  const [leaving, setLeaving] = useState(false);

  return (
    <FormScreen
      {...titles}
      leave="back"
      onLeave={() => (unsent ? setLeaving(true) : leaveScreen())}
      actions={
        <>
          {failure ? <Notice tone="error" message={failure} /> : null}
          {done && !unsent ? <Notice tone="success" message={done} /> : null}
          {!online && <Notice tone="warning" message={t('tranches:offline')} />}
          <Button {...action} busy={busy} disabled={!online} />
        </>
      }
    >
      {children}
      <ConfirmDialog
        visible={leaving}
        destructive
        title={t('leave.title')}
        message={t('leave.message')}
        confirmLabel={t('leave.confirm')}
        cancelLabel={t('leave.stay')}
        onCancel={() => setLeaving(false)}
        onConfirm={() => {
          setLeaving(false);
          leaveScreen();
        }}
      />
    </FormScreen>
  );
}
