import { plural } from '@lingui/core/macro';

export function describeOverdueWeeks(weekCount: number): string {
  return plural(weekCount, {
    1: `Last week isn’t closed yet`,
    one: `# week isn’t closed yet`,
    other: `# weeks aren’t closed yet`,
  });
}
