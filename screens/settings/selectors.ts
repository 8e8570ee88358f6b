import { createSelector } from 'reselect';
import { compareStrings } from '../../domain/common/text';
import { selectItems } from '../../store/selectors/records';

/** The most recently deleted first. */
export const selectDeletedItems = createSelector([selectItems], items =>
  items
    .filter(item => item.archived)
    .sort((left, right) => compareStrings(right.updatedAt, left.updatedAt)),
);
