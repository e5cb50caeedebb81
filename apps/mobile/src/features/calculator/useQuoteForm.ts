import { formatFigure, quoteTyped, type QuoteTerms, WORKED_EXAMPLE } from '@edloan/domain';
import { useEffect, useState } from 'react';

const firstValues = {
  principal: formatFigure(WORKED_EXAMPLE.principal),
  annualRate: WORKED_EXAMPLE.annualRate,
  months: String(WORKED_EXAMPLE.months),
};

const typingPauseMs = 700;

/** The quote follows every key. An error waits for a pause, since "1" on the way to "12" is no mistake. */
export function useQuoteForm() {
  const [typed, setTyped] = useState(firstValues);
  const [settled, setSettled] = useState(firstValues);
  const { quote, problems } = quoteTyped(typed);
  const settledProblems = quoteTyped(settled).problems;

  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), typingPauseMs);
    return () => clearTimeout(timer);
  }, [typed]);

  const field = (name: keyof QuoteTerms) => ({
    value: typed[name],
    onChange: (text: string) => setTyped((before) => ({ ...before, [name]: text })),
    error: settledProblems[name] && problems[name],
    selectTextOnFocus: true,
  });

  return { quote, field };
}
