import {
  createReview,
  createSeparateReview,
} from '../domain/receipt/review/createReview';
import { assignItem } from '../domain/receipt/review/reviewLines';
import { scanReceipt } from '../domain/receipt/review/scanReceipt';
import { selectToday } from '../store/selectors/records';
import { createSession } from './factories';

/** Adds receipt helpers to a session. */
export function addReceiptHelpers(session) {
  const { actions } = session;

  function reviewReceipt(rawLines, { isSeparate = false } = {}) {
    const scan = scanReceipt(rawLines, session.records);
    const today = selectToday(session.store.getState());
    return isSeparate
      ? createSeparateReview(scan, session.records)
      : createReview(scan, session.records, today);
  }

  return {
    session,
    actions,
    reviewReceipt,
    applyReceipt: (rawLines, options = {}) =>
      actions.applyReceipt(reviewReceipt(rawLines, options), options),
    /** Applies `review` with its first line that contains `text` assigned to the item. */
    applyAssignment(review, text, itemName) {
      const line = review.lines.find(other => other.text.includes(text));
      const lines = assignItem(review.lines, line, session.getItem(itemName));
      return actions.applyReceipt({ ...review, lines });
    },
    async startNextList(dayCount = 0) {
      await actions.confirmList(session.records.openList.id);
      await session.advanceDays(dayCount);
      await actions.generateList();
    },
    describeChecks: () =>
      session.records.openList.lines
        .filter(line => line.checked)
        .map(({ group, name, boughtPacks, packSize }) =>
          [group, name, boughtPacks, packSize !== 1 && `× ${packSize}`]
            .filter(Boolean)
            .join(' '),
        )
        .join(', '),
  };
}

/** The list has 2 Regular and 3 Reserve extra packs of rice, and none of the other items. Each pack costs 2. */
export async function createReceiptSession() {
  const otherItems = ['Oats', 'Black beans', 'Chickpeas'].map(name => ({
    name,
    weeklyUse: 0,
  }));
  const session = await createSession({
    household: { weeklyExtraBudget: 6 },
    items: [{ weeklyUse: 2 }, ...otherItems],
  });
  await session.actions.generateList();
  return { ...addReceiptHelpers(session), riceId: session.getItem('Rice').id };
}
