import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnline } from '@/shared/lib/session';
import { Button, type ButtonAction } from '@/shared/ui/components/Button';
import { ConfirmDialog } from '@/shared/ui/components/ConfirmDialog';
import { FormScreen } from '@/shared/ui/components/FormScreen';
import { Notice } from '@/shared/ui/components/Notice';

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
  doneTone?: 'success' | 'warning';
  children: ReactNode;
}

/** The frame of a staff tool: its button, the outcome beside it, and a question before typed text is lost. */
export function ToolForm({
  action,
  busy,
  unsent,
  failure,
  done,
  doneTone = 'success',
  children,
  ...titles
}: ToolFormProps) {
  const { t } = useTranslation(['staff', 'tranches']);
  const online = useOnline();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  // Holds the title bar's Back, Android's Back, the swipe on iOS and a second tap on the tab.
  usePreventRemove(unsent, ({ data }) => setLeaving(data.action));

  return (
    <FormScreen
      {...titles}
      leave="back"
      actions={
        <>
          {failure ? <Notice tone="error" message={failure} /> : null}
          {done && !unsent ? <Notice tone={doneTone} message={done} /> : null}
          {!online && <Notice tone="warning" message={t('tranches:offline')} />}
          <Button {...action} busy={busy} disabled={!online} />
        </>
      }
    >
      {children}
      <ConfirmDialog
        visible={leaving !== undefined}
        destructive
        title={t('leave.title')}
        message={t('leave.message')}
        confirmLabel={t('leave.confirm')}
        cancelLabel={t('leave.stay')}
        onCancel={() => setLeaving(undefined)}
        onConfirm={() => {
          setLeaving(undefined);
          if (leaving) navigation.dispatch(leaving);
        }}
      />
    </FormScreen>
  );
}
