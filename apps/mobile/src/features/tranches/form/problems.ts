import { checkRequest, feeReadings, type FieldProblems, parseRupees, wordProblems } from '@edloan/domain';
import { type Loan, requestFieldsBody, submitBody } from '@edloan/domain/contract';
import type { ZodType } from 'zod';

import { problemText } from '@/shared/lib/display/problems';
import { localDay } from '@/shared/lib/display/time';
import { i18n } from '@/shared/lib/i18n';

import { FIELD_NAMES, type FieldName, readTyped, type TypedFields } from '../drafts/typedFields';

/** The declaration is not part of the draft: it is made afresh for what is about to be sent. */
export type RequestValues = TypedFields & { note: string; declaration: boolean };

function textProblem(shape: ZodType, text: string): string | undefined {
  const issue = shape.safeParse(text).error?.issues[0];
  if (!issue) return undefined;
  return issue.code === 'too_big'
    ? i18n.t('request:unreadable.tooLong', { most: issue.maximum })
    : i18n.t('request:unreadable.hiddenCharacters');
}

/** Why text that is there gave no value, where the rules would only say that it is missing. */
function whyUnreadable(name: FieldName, text: string): string | undefined {
  switch (name) {
    case 'amount':
      return parseRupees(text) === null ? i18n.t('request:unreadable.amount') : undefined;
    case 'fee_foreign_amount':
      return i18n.t(feeReadings(text) ? 'request:unreadable.twoReadings' : 'request:unreadable.fee');
    case 'fee_currency':
      return i18n.t('request:unreadable.currency');
    case 'purpose':
    case 'payee_type':
    case 'needed_by':
      return undefined;
    default:
      return textProblem(requestFieldsBody.shape[name], text);
  }
}

/** All that stops the form from being submitted, by the domain's rules and in the catalogue's words. */
export function formProblems(values: RequestValues, loan: Loan): FieldProblems {
  const fields = readTyped(values);
  const problems: FieldProblems = wordProblems(checkRequest(fields, loan, localDay()), problemText);
  for (const name of FIELD_NAMES) {
    if (fields[name] === null && values[name].trim())
      problems[name] = whyUnreadable(name, values[name]) ?? problems[name];
  }
  return {
    ...problems,
    note: textProblem(submitBody.shape.note, values.note),
    declaration: values.declaration ? undefined : problemText({ code: 'declaration_missing' }),
  };
}
