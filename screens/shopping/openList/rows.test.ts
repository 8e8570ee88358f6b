import { createSession } from '../../../test/factories';
import { selectOpenListRows } from './rows';

test.each([
  [6, 0],
  [7, 1],
])(
  'a list of %d regular lines has %d headings',
  async (lineCount, expected) => {
    const session = await createSession({
      items: Array.from({ length: lineCount }, (_, index) => ({
        name: `Food ${index}`,
      })),
    });
    await session.actions.generateList();
    const rows = selectOpenListRows(session.store.getState());
    expect(rows.filter(row => row.type === 'heading')).toHaveLength(expected);
  },
);
