import { t } from '@lingui/core/macro';
import { Notice } from '../../../components/Notice';

/** Heads a grid that a failed submit has narrowed to its invalid rows. */
export function InvalidRowsNotice({ onShowAll }: { onShowAll: () => void }) {
  return (
    <Notice
      tone="warning"
      title={t`Check this before saving`}
      text={t`The rest is kept as you typed it.`}
      action={{ label: t`Show all`, onPress: onShowAll }}
      className="mt-1"
    />
  );
}
