import type { OpeningHours } from '../context';

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const TIME = String.raw`(\d{1,2})(?::([0-5]\d))? ?(am|pm)?`;
const SPAN = new RegExp(String.raw`^([a-z]{3,})(?:-([a-z]{3,}))?:? ${TIME}-${TIME}$`);

function readTime(hour = '', minute?: string, half?: string): string | null {
  // A bare "8" could be morning or evening.
  if (half ? Number(hour) < 1 || Number(hour) > 12 : !minute || Number(hour) > 23) return null;
  const hours = half ? (Number(hour) % 12) + (half === 'pm' ? 12 : 0) : Number(hour);
  return `${String(hours).padStart(2, '0')}:${minute ?? '00'}`;
}

function readSpan(text: string): OpeningHours | null {
  const [, first, last = first, ...times] = SPAN.exec(text) ?? [];
  const weekday = (word = '?'): number => WEEKDAYS.findIndex((day) => day.startsWith(word));
  const [first_weekday, last_weekday] = [weekday(first), weekday(last)];
  const [opens, closes] = [readTime(...times.slice(0, 3)), readTime(...times.slice(3))];
  if (first_weekday < 0 || last_weekday < 0 || !opens || !closes || opens >= closes) return null;
  return { first_weekday, last_weekday, opens, closes };
}

/** Reads `Mon-Fri 08:00-20:00, Sat 9am-5pm`, or gives null. */
export function readHours(text: string): OpeningHours[] | null {
  const spans = text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/ ?[-–] ?/g, '-')
    .split(/[,;]/)
    .map((span) => span.trim())
    .filter(Boolean)
    .map(readSpan);
  return spans.length > 0 && spans.every((span) => span !== null) ? spans : null;
}
