import { plural } from '@lingui/core/macro';
import type { Household } from '../domain/household/household';
import { joinLabels } from './lists';

/** "2 adults, 1 child". Omits a count of 0. */
export function formatMembers({ adults, children, pets }: Household): string {
  return joinLabels([
    plural(adults, { one: '# adult', other: '# adults' }),
    children > 0 && plural(children, { one: '# child', other: '# children' }),
    pets > 0 && plural(pets, { one: '# pet', other: '# pets' }),
  ]);
}
