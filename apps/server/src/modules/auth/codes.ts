import { randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@edloan/domain';
import { isImpossiblyLate } from '../../platform/clock';
import { sha256 } from '../../platform/digest';

export const randomCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

// The challenge id is itself stored only hashed, so a copy of the database cannot be used to try all the codes.
export const hashCode = (challengeId: string, code: string) => sha256(`${challengeId}:${code}`);

/** A code that was sent by a clock that ran ahead counts as very old. */
export const ageOfCode = ({ sent_at }: { sent_at: Date }, now: Date): number =>
  isImpossiblyLate(sent_at, now) ? Infinity : now.getTime() - sent_at.getTime();
