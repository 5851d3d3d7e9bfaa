// The phone's browser hands an .ics file to the calendar, so the app needs no calendar permission.
export { openLink as openCalendarFile } from './links';
