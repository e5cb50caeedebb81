/** `12,500.50`: grouped in thousands, as a foreign invoice has it. For a fee or an exchange rate. */
export function decimalFigure(decimal: string): string {
  const [whole = '', fraction] = decimal.split('.');
  return whole.replace(/\B(?=(?:\d{3})+$)/g, ',') + (fraction ? `.${fraction.padEnd(2, '0')}` : '');
}
