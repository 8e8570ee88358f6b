import { plural, t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import Tag from 'lucide-react-native/icons/tag';
import { memo, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { TextField } from '../../../components/TextField';
import { useToast } from '../../../components/toast/useToast';
import { formatMoney, getCurrencyAffix } from '../../../i18n/numbers';
import { formatPack } from '../../../i18n/shoppingList';
import type { Item } from '../../../domain/items/item';
import { MAX_PRICE } from '../../../domain/limits';
import { useActions } from '../../../hooks/useActions';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { joinCaptions } from '../../../i18n/lists';
import { selectCurrency } from '../../../store/selectors/records';
import { readNumberText } from '../../common/formSchemas';

export function UnpricedHeading({ itemCount }: { itemCount: number }) {
  return (
    <Notice
      tone="warning"
      icon={Tag}
      title={plural(itemCount, {
        one: `# item skipped: no price`,
        other: `# items skipped: no price`,
      })}
      text={t`Type what a pack costs and it can join your reserve extras.`}
      className="mt-3"
    />
  );
}

const readPrice = (text: string) =>
  readNumberText(text, { max: MAX_PRICE, positive: true });

type UnpricedItemRowProps = {
  item: Item;
  /** Unsaved text by item id, which outlives a row that scrolls out of view. */
  drafts: Map<string, string>;
};

/** Holds the state of one item, so the caller must key it by that item. */
export const UnpricedItemRow = memo(function UnpricedItemRow({
  item,
  drafts,
}: UnpricedItemRowProps) {
  const { setItemPrice } = useActions();
  const toast = useToast();
  const currency = useAppSelector(selectCurrency);
  const [text, setText] = useState(drafts.get(item.id) ?? '');
  const itemName = item.name;
  const isBlank = text.trim() === '';
  const [error, setError] = useState(() =>
    isBlank ? undefined : readPrice(text).error,
  );
  const pendingSave = useRef<(() => void) | null>(null);

  const [savePrice] = useBusyAction(async (draft: string) => {
    pendingSave.current = null;
    if (draft.trim() === '') return;
    const price = readPrice(draft);
    setError(price.error);
    if (price.error !== undefined) return;
    if (await setItemPrice(item.id, price.value)) {
      drafts.delete(item.id);
      const amount = formatMoney(price.value, currency);
      toast.showSuccess(t`${itemName} is now ${amount} a pack`);
    }
  });

  // A focused field gets no blur event when its row is recycled or the list is confirmed.
  useEffect(() => () => pendingSave.current?.(), []);

  function changeText(nextText: string) {
    pendingSave.current = () => savePrice(nextText);
    drafts.set(item.id, nextText);
    setText(nextText);
    setError(undefined);
  }

  return (
    <View className="pt-3">
      <TextField
        label={joinCaptions([itemName, formatPack(item)])}
        labelColor="textPrimary"
        aria-label={t`Price of ${itemName}`}
        {...getCurrencyAffix(currency)}
        keyboardType="decimal-pad"
        value={text}
        error={error}
        onChangeText={changeText}
        onBlur={() => savePrice(text)}
        action={
          !isBlank && (
            <IconButton
              icon={Check}
              variant="plain"
              label={t`Save price of ${itemName}`}
              onPress={() => savePrice(text)}
            />
          )
        }
      />
    </View>
  );
});
