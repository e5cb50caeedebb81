/** Whether any of these values is not the one stored. */
export const differs = <Values extends object>(next: Values, stored: NoInfer<Values>): boolean =>
  (Object.keys(next) as (keyof Values)[]).some((name) => next[name] !== stored[name]);
