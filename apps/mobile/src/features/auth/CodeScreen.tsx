import { MINUTE_MS } from '@edloan/domain';
import { Redirect } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { formatTimestamp } from '@/shared/lib/display/time';
import { Button } from '@/shared/ui/components/Button';
import { Card } from '@/shared/ui/components/Card';
import { Chip } from '@/shared/ui/components/Chip';
import { FormScreen } from '@/shared/ui/components/FormScreen';
import { Notice } from '@/shared/ui/components/Notice';
import { Text } from '@/shared/ui/components/Text';
import { TextField } from '@/shared/ui/components/TextField';

import { DemoNotice } from './DemoNotice';
import { type PendingCode, pendingCode } from './pendingCode';
import { useCodeEntry } from './useCodeEntry';

const isEmail = (destination: string) => destination.includes('@');

function CodeForm({ pending }: { pending: PendingCode }) {
  const { t } = useTranslation('auth');
  const entry = useCodeEntry(pending);
  const { lock, resendIn } = entry;
  const minutes = Math.round((pending.expiresAt - pending.sentAt) / MINUTE_MS);
  const resend = {
    label: resendIn > 0 ? t('code.resendIn', { seconds: resendIn }) : t('code.resend'),
    disabled: resendIn > 0,
    busy: entry.resending,
    onPress: entry.resend,
  };

  if (lock) {
    return (
      <FormScreen title={t('code.title')} leave="back">
        <Notice
          tone="error"
          title={lock.message}
          message={t('code.lockedUntil', { when: formatTimestamp(lock.until) })}
        />
      </FormScreen>
    );
  }
  if (entry.expired) {
    return (
      <FormScreen title={t('code.title')} leave="back" actions={<Button {...resend} />}>
        <Notice tone="warning" title={t('code.expired')} message={t('code.askAgain')} />
        {entry.error ? <Notice tone="error" message={entry.error} /> : null}
      </FormScreen>
    );
  }
  return (
    <FormScreen
      title={t('code.title')}
      leave="back"
      actions={<Button label={t('code.verify')} busy={entry.verifying} onPress={entry.verify} />}
    >
      <Card className="gap-4">
        <View className="gap-2">
          <Text tone="muted">{t(pending.unconfirmed ? 'code.triedTo' : 'code.sentTo')}</Text>
          <View className="flex-row flex-wrap gap-2">
            {pending.sentTo.map((each) => (
              <Chip key={each} label={each} tone="info" icon={isEmail(each) ? Mail : Smartphone} />
            ))}
          </View>
        </View>
        <TextField
          label={t('code.field')}
          hint={t(pending.sentTo.some(isEmail) ? 'code.hint' : 'code.hintMobileOnly', { minutes })}
          value={entry.code}
          error={entry.error}
          onChange={entry.type}
          onSubmitEditing={() => entry.verify()}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
        />
        {pending.unconfirmed ? (
          <Notice tone="warning" message={t('code.unconfirmed')} />
        ) : (
          entry.resent && <Notice tone="success" message={t('code.resent')} />
        )}
        <Button variant="secondary" compact {...resend} />
      </Card>
      <DemoNotice about="code" />
    </FormScreen>
  );
}

export function CodeScreen() {
  const pending = useStore(pendingCode);
  return pending ? <CodeForm pending={pending} /> : <Redirect href="/sign-in" />;
}
