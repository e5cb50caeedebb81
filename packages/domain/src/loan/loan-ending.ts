const SHORTEST_ENDING = 4;

/**
 * All that a borrower's screen or an alert shows of a loan's number: its last four characters, or as many more as
 * tell it from the customer's other loans. `EDU/4471/2024` beside `EDU/9902/2024` ends `4471/2024`.
 */
export function loanEnding(loanNumber: string, otherNumbers: readonly string[]): string {
  const key = loanNumber.toUpperCase();
  const others = otherNumbers.map((other) => other.toUpperCase()).filter((other) => other !== key);
  const isShared = (length: number) => others.some((other) => other.endsWith(key.slice(-length)));
  if (!isShared(SHORTEST_ENDING)) return loanNumber.slice(-SHORTEST_ENDING);

  let length = SHORTEST_ENDING;
  while (length < key.length && isShared(length)) length++;
  // Half of a short group of digits or letters would be hard to recognise.
  const restOfGroup = /(?:^|[^a-z\d])([a-z\d]{1,4})$/i.exec(loanNumber.slice(0, -length))?.[1] ?? '';
  return restOfGroup + loanNumber.slice(-length);
}
