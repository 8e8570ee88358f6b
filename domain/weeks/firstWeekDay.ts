import type { Household } from '../household/household';

type WeekDay = Household['weekStartDay'];

const MONDAY = 1;

/** The regions whose calendars do not start on Monday, from Unicode CLDR's week data. */
const REGIONS_BY_FIRST_DAY: readonly [WeekDay, string][] = [
  [
    0,
    `AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP
  KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH
  TT TW UM US VE VI WS YE ZA ZW`,
  ],
  [5, 'MV'],
  [6, 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'],
];

/** Returns the day on which calendars start in `regionCode`, where 0 is Sunday. */
export function getFirstWeekDay(regionCode: string): WeekDay {
  const entry = REGIONS_BY_FIRST_DAY.find(([, regionCodes]) =>
    regionCodes.split(/\s+/).includes(regionCode),
  );
  return entry?.[0] ?? MONDAY;
}

/** Returns the seven days in the order of a calendar in `regionCode`. */
export function listWeekDays(regionCode: string): WeekDay[] {
  const weekDays: WeekDay[] = [0, 1, 2, 3, 4, 5, 6];
  const firstDay = getFirstWeekDay(regionCode);
  return [...weekDays.slice(firstDay), ...weekDays.slice(0, firstDay)];
}
