import { parseRupees, spokenRupees } from '@edloan/domain';

const AMOUNT = /₹\d+(?:,\d+)*(?:\.\d+)?(?: lakh| crore)?/g;

/** Puts a sentence's amounts in words, since a screen reader may not know Indian grouping. `₹2 crore` stays. */
export const speakAmounts = (text: string): string =>
  text.replace(AMOUNT, (written) => {
    const paise = parseRupees(written);
    return paise === null ? written : spokenRupees(paise);
  });
