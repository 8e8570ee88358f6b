import type { MessageDescriptor } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { ListHeading } from '../../../components/ListHeading';
import { ScreenList } from '../../../components/ScreenList';
import { createSection } from '../../../domain/common/sections';
import type {
  ReviewLine,
  ReviewSection,
} from '../../../domain/receipt/review/reviewLines';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectCurrency } from '../../../store/selectors/records';
import { describeLine } from './describeLine';
import { ReviewLineRow } from './ReviewLineRow';
import { ReviewSummary } from './ReviewSummary';
import type { ReceiptReview } from './useReceiptReview';

const SECTIONS: { section: ReviewSection; heading: MessageDescriptor }[] = [
  { section: 'unusual', heading: msg`Check the amount` },
  { section: 'matched', heading: msg`Matched` },
  { section: 'oneOff', heading: msg`One-offs` },
  { section: 'uncertain', heading: msg`Not sure` },
  { section: 'untracked', heading: msg`Not tracked` },
  { section: 'confirmed', heading: msg`Already in your stock` },
  { section: 'other', heading: msg`Other lines` },
];

/** Returns each non-empty section's heading, followed by its lines. */
function buildEntries(lines: readonly ReviewLine[]): (string | ReviewLine)[] {
  return SECTIONS.flatMap(({ section, heading }) =>
    createSection<string | ReviewLine>(
      t(heading),
      lines.filter(line => line.section === section),
    ),
  );
}

type ReviewListProps = {
  review: ReceiptReview;
  onOpenLine: (index: number) => void;
};

export function ReviewList({ review, onOpenLine }: ReviewListProps) {
  const currency = useAppSelector(selectCurrency);
  const [showsOtherLines, setShowsOtherLines] = useState(false);
  const visibleLines = review.lines.filter(
    line => showsOtherLines || line.section !== 'other',
  );
  const hiddenLineCount = review.lines.length - visibleLines.length;

  return (
    <ScreenList
      data={buildEntries(visibleLines)}
      keyExtractor={entry =>
        typeof entry === 'string' ? entry : String(entry.index)
      }
      getItemType={entry => typeof entry}
      renderItem={({ item: entry }) =>
        typeof entry === 'string' ? (
          <ListHeading title={entry} />
        ) : (
          <ReviewLineRow
            line={entry}
            {...describeLine(entry, review, currency)}
            currency={currency}
            onChange={review.updateLine}
            onOpen={onOpenLine}
          />
        )
      }
      ListHeaderComponent={<ReviewSummary review={review} />}
      ListFooterComponent={
        hiddenLineCount > 0 ? (
          <Button
            variant="text"
            label={plural(hiddenLineCount, {
              one: 'Show # other line',
              other: 'Show # other lines',
            })}
            className="mt-2"
            onPress={() => setShowsOtherLines(true)}
          />
        ) : null
      }
    />
  );
}
