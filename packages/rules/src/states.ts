const STATES_BY_ZONE = {
  'America/New_York': 'CT DC DE GA MA MD ME NC NH NJ NY OH PA RI SC VA VT WV',
  'America/Chicago': 'AL AR FL IA IL IN KY LA MI MN MO MS OK TN WI',
  'America/Denver': 'CO KS MT ND NE NM SD TX UT WY',
  'America/Phoenix': 'AZ',
  'America/Los_Angeles': 'CA ID NV OR WA',
  'America/Adak': 'AK',
  'Pacific/Honolulu': 'HI',
} as const;

export type Zone = keyof typeof STATES_BY_ZONE;

export const CENTRAL: Zone = 'America/Chicago';

const ZONES = Object.keys(STATES_BY_ZONE) as Zone[];
const ZONE_BY_STATE = new Map(
  ZONES.flatMap((zone) => STATES_BY_ZONE[zone].split(' ').map((state) => [state, zone] as const)),
);

/** The postal codes of the fifty states and DC. */
export const US_STATES: readonly string[] = [...ZONE_BY_STATE.keys()].sort();

/** A state with two zones gets its western one, so that no one's due date ends before midnight. */
export function zoneOfState(state: string | null): Zone {
  return ZONE_BY_STATE.get(state ?? '') ?? CENTRAL;
}
