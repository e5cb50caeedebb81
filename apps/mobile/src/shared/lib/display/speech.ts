import { type AmountWords, type Paise, parseRupees, spokenRupees } from '@edloan/domain';

import { i18n } from '../i18n';

const AMOUNT = /₹\d+(?:,\d+)*(?:\.\d+)?(?: lakh| crore)?/g;

// Looked up once, since a schedule speaks hundreds of amounts and the language is set at start.
let words: AmountWords | undefined;

export const amountInWords = (paise: Paise): string =>
  spokenRupees(paise, (words ??= i18n.t('common:amountWords', { returnObjects: true })));

/** Puts a sentence's amounts in words, since a screen reader may not know Indian grouping. `₹2 crore` stays. */
export const speakAmounts = (text: string): string =>
  text.replace(AMOUNT, (written) => {
    const paise = parseRupees(written);
    return paise === null ? written : amountInWords(paise);
  });
