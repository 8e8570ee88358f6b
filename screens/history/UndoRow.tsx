import { msg, t } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/dialog/useDialog';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/toast/useToast';
import type { UndoBlocker } from '../../domain/stock/undoBlocker';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useIsCompactLayout } from '../../theme/layout';

const ACTION_TEXTS = {
  close: {
    title: msg({
      message: 'Last close',
      comment: 'The latest closing of a week',
    }),
    buttonLabel: msg`Undo last close`,
    question: msg`Undo the last close?`,
    confirmLabel: msg`Undo close`,
    success: msg`Close undone`,
    laterAction: msg`To undo it, undo the last shopping trip first`,
  },
  shop: {
    title: msg({
      message: 'Last shopping trip',
      comment: 'The latest shopping trip',
    }),
    buttonLabel: msg`Undo last shopping trip`,
    question: msg`Undo the last shopping trip?`,
    confirmLabel: msg`Undo trip`,
    success: msg`Shopping undone. Your list is open again.`,
    laterAction: msg`To undo it, undo the last close first`,
  },
  purchase: {
    title: msg`Last purchase`,
    buttonLabel: msg`Undo last purchase`,
    question: msg`Undo the last purchase?`,
    confirmLabel: msg`Undo purchase`,
    success: msg`Purchase undone`,
    laterAction: msg`To undo it, undo the last close first`,
  },
};

type UndoRowProps = {
  icon: LucideIcon;
  action: keyof typeof ACTION_TEXTS;
  caption: string | undefined;
  /** What the undo does, shown before it is confirmed. */
  consequence: string;
  blocker: UndoBlocker | null;
  undo: () => Promise<boolean>;
};

export function UndoRow({
  icon,
  action,
  caption,
  consequence,
  blocker,
  undo,
}: UndoRowProps) {
  const { confirm } = useDialog();
  const { showSuccess } = useToast();
  const isCompact = useIsCompactLayout();
  const texts = ACTION_TEXTS[action];
  const [runUndo] = useBusyAction(async () => {
    const isConfirmed = await confirm({
      title: t(texts.question),
      message: consequence,
      confirmLabel: t(texts.confirmLabel),
    });
    if (isConfirmed && (await undo())) showSuccess(t(texts.success));
  });

  const blockerText =
    blocker?.cause === 'stockMissing'
      ? t`Can’t be undone: some of the ${{ itemName: blocker.item.name }} is gone`
      : t(texts.laterAction);
  return (
    <ListRow
      title={t(texts.title)}
      caption={blocker ? blockerText : caption}
      leading={
        !isCompact && (
          <IconTile icon={icon} tone={blocker ? 'neutral' : 'accent'} />
        )
      }
      control={
        !blocker && (
          <Button
            label={t`Undo`}
            aria-label={t(texts.buttonLabel)}
            variant="secondary"
            size="compact"
            onPress={runUndo}
          />
        )
      }
    />
  );
}
