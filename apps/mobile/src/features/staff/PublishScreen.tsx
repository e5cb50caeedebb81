import {
  FILE_PROBLEMS,
  type FieldProblems,
  fileProblem,
  formatDay,
  hasBothDays,
  isDay,
  type StatementPeriod,
  statementPeriodProblems,
  type TypedPeriod,
} from '@edloan/domain';
import { documentReply, type Loan } from '@edloan/domain/contract';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { upload } from '@/shared/lib/api';
import { useCheckedForm } from '@/shared/lib/forms/useCheckedForm';
import { i18n } from '@/shared/lib/i18n';
import { refreshServerData, useKeyedWrite } from '@/shared/lib/queries';
import { type PickedFile, pickFiles } from '@/shared/lib/services/picker';
import { Button } from '@/shared/ui/components/Button';
import { Card } from '@/shared/ui/components/Card';
import { DateField } from '@/shared/ui/components/DateField';
import { FieldFrame, type FieldProps } from '@/shared/ui/components/FieldFrame';
import { FormField } from '@/shared/ui/components/FormField';
import { ListRow } from '@/shared/ui/components/ListRow';
import { ProgressBar } from '@/shared/ui/components/ProgressBar';

import { LoanGate } from './LoanGate';
import { PublishedList } from './PublishedList';
import { ToolForm } from './ToolForm';

const PDF = 'application/pdf';
type Statement = TypedPeriod & { file: PickedFile | null };

function statementFileProblem(file: PickedFile | null): string | undefined {
  if (!file) return i18n.t('publish:noFile');
  if ((file.mime ?? PDF) !== PDF) return i18n.t('publish:notPdf');
  const problem = fileProblem(file, 0);
  return problem ? FILE_PROBLEMS[problem] : undefined;
}

function statementProblems({ file, ...period }: Statement, loan: Loan): FieldProblems {
  const missing = Object.entries(period).filter(([, day]) => !isDay(day));
  const dates = hasBothDays(period)
    ? statementPeriodProblems(period, loan.as_of)
    : Object.fromEntries(missing.map(([name]) => [name, i18n.t('publish:noDate')]));
  return { ...dates, file: statementFileProblem(file) };
}

function PdfField({ label, value, onChange, error }: FieldProps<PickedFile | null>) {
  const { t } = useTranslation('publish');
  const choose = async () => onChange((await pickFiles({ types: [PDF] }))[0] ?? value);
  return (
    <FieldFrame label={label} hint={t('fileHint')} error={error}>
      {value && (
        <Card flush variant="tinted">
          <ListRow icon={FileText} title={value.name} />
        </Card>
      )}
      <Button compact variant="secondary" label={t(value ? 'change' : 'choose')} onPress={choose} />
    </FieldFrame>
  );
}

function PublishForm({ loan }: { loan: Loan }) {
  const { t } = useTranslation('publish');
  const [progress, setProgress] = useState(0);
  const { form, showRefusal, failure } = useCheckedForm<Statement>(
    { period_from: '', period_to: '', file: null },
    (statement) => statementProblems(statement, loan),
  );
  const write = useKeyedWrite(
    `publish/${loan.id}`,
    ({ file, ...period }: StatementPeriod & { file: PickedFile }, idempotencyKey) =>
      upload('/staff/documents', documentReply, {
        file: { ...file, mime: PDF },
        fields: { loan_id: loan.id, ...period },
        idempotencyKey,
        onProgress: setProgress,
      }),
  );
  const publish = form.handleSubmit(({ file, ...period }) => {
    setProgress(0);
    if (file && hasBothDays(period))
      write.mutate(
        { file, ...period },
        {
          onSuccess() {
            form.reset();
            void refreshServerData();
          },
          onError: (error) => showRefusal(error),
        },
      );
  });
  const sent = write.isSuccess ? write.variables : undefined;

  return (
    <ToolForm
      title={t('title')}
      subtitle={`${loan.loan_number} · ${loan.borrower_name}`}
      action={{ label: t('action'), onPress: publish }}
      busy={write.isPending}
      unsent={form.formState.isDirty}
      failure={failure}
      done={sent && t('done', { from: formatDay(sent.period_from), to: formatDay(sent.period_to) })}
    >
      <Card className="gap-4">
        <FormField control={form.control} name="period_from">
          {(field) => <DateField label={t('from')} max={loan.as_of} {...field} />}
        </FormField>
        <FormField control={form.control} name="period_to">
          {(field) => <DateField label={t('to')} max={loan.as_of} {...field} />}
        </FormField>
        <FormField control={form.control} name="file">
          {({ ref, ...field }) => <PdfField label={t('file')} {...field} />}
        </FormField>
        {write.isPending && <ProgressBar fraction={progress} label={t('progress')} />}
      </Card>
      <PublishedList loanId={loan.id} onWithdrawn={write.reset} />
    </ToolForm>
  );
}

export function PublishScreen() {
  const { t } = useTranslation('publish');
  return <LoanGate title={t('title')}>{(loan) => <PublishForm loan={loan} />}</LoanGate>;
}
