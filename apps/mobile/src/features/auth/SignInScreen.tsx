import { readIdentifier } from '@edloan/domain';
import { router } from 'expo-router';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { rulesResolver } from '@/shared/lib/forms/resolver';
import { useAbout } from '@/shared/lib/queries';
import { useOnline, useSession } from '@/shared/lib/session';
import { Button } from '@/shared/ui/components/Button';
import { Card } from '@/shared/ui/components/Card';
import { FormField } from '@/shared/ui/components/FormField';
import { FormScreen } from '@/shared/ui/components/FormScreen';
import { Notice } from '@/shared/ui/components/Notice';
import { Text } from '@/shared/ui/components/Text';
import { TextField } from '@/shared/ui/components/TextField';

import { sendCodeUnlessWaiting } from './challenge';
import { DemoNotice } from './DemoNotice';
import { ErasedNotice } from './ErasedNotice';
import { LockedNotice } from './LockedNotice';

function hintFor(text: string) {
  const readings = readIdentifier(text);
  if (!readings) return 'signIn.hint';
  if (readings.email) return 'signIn.detected.email';
  if (!readings.mobile) return 'signIn.detected.customerId';
  return readings.customerId ? 'signIn.detected.either' : 'signIn.detected.mobile';
}

export function SignInScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const locked = useSession().state === 'locked';
  const online = useOnline();
  const about = useAbout().data;
  const form = useForm({
    defaultValues: { identifier: '' },
    resolver: rulesResolver<{ identifier: string }>(({ identifier }) =>
      readIdentifier(identifier) ? {} : { identifier: t('signIn.unreadable') },
    ),
  });
  const { isSubmitting } = form.formState;

  const send = form.handleSubmit(async ({ identifier }) => {
    try {
      await sendCodeUnlessWaiting(identifier.trim());
      router.navigate('/code');
    } catch (error) {
      form.setError('identifier', { message: (error as Error).message });
    }
  });

  return (
    <FormScreen
      title={t('signIn.title')}
      subtitle={about?.lender_name}
      leave="back"
      actions={<Button label={t('signIn.send')} busy={isSubmitting} onPress={send} />}
    >
      {!online && (
        <Notice
          tone="warning"
          icon={WifiOff}
          title={t('common:stale.offline')}
          message={t('signIn.offline')}
        />
      )}
      {locked && <LockedNotice />}
      <ErasedNotice />
      <Card className="gap-4">
        {!locked && <Text tone="muted">{t('signIn.intro')}</Text>}
        <FormField control={form.control} name="identifier">
          {(field) => (
            <TextField
              {...field}
              label={t('signIn.field')}
              hint={t(hintFor(field.value))}
              autoFocus={!locked}
              autoCapitalize="none"
              autoCorrect={false}
              autoComplete="username"
              keyboardType="email-address"
              enterKeyHint="send"
              onSubmitEditing={() => isSubmitting || void send()}
            />
          )}
        </FormField>
      </Card>
      <DemoNotice about="message" />
      {about?.support_contact ? (
        <Text variant="small" tone="muted" className="text-center" selectable>
          {t('signIn.support', { lender: about.lender_name, contact: about.support_contact })}
        </Text>
      ) : null}
    </FormScreen>
  );
}
