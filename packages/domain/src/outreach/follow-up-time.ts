import { TZDate } from '@date-fns/tz';
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { max } from 'date-fns/max';

const MORNING_HOUR = 9;

type Silence = {
  lastSentAt: Date;
  workingDays: number;
  timeZone: string;
  /** When an out-of-office notice says the prospect is back. */
  awayUntil: Date | null;
};

/** Working days are Monday to Friday where the prospect is. */
export function followUpTime({ lastSentAt, workingDays, timeZone, awayUntil }: Silence): Date {
  const afterSilence = addBusinessDays(new TZDate(lastSentAt, timeZone), workingDays);
  const due = awayUntil ? max([afterSilence, firstWorkingMorning(awayUntil, timeZone)]) : afterSilence;
  return new Date(due.getTime());
}

function firstWorkingMorning(from: Date, timeZone: string): Date {
  const day = new TZDate(from, timeZone);
  const dayBefore = new TZDate(day.getFullYear(), day.getMonth(), day.getDate() - 1, MORNING_HOUR, timeZone);
  return max([from, addBusinessDays(dayBefore, 1)]);
}
