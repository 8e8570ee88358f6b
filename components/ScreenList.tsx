import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { type Ref, useContext } from 'react';
import { GUTTER } from '../theme/layout';
import { ScreenInsetsContext } from './ScreenInsetsContext';
import { ScreenScrollView } from './ScreenScrollView';

type ScreenListProps<Item> = FlashListProps<Item> & {
  /** Removes the gutters, for rows that swipe to the screen edge. */
  fullBleed?: boolean;
  ref?: Ref<FlashListRef<Item>>;
};

/** The list body of a screen with `scrollable={false}`. */
export function ScreenList<Item>({
  fullBleed = false,
  ...listProps
}: ScreenListProps<Item>) {
  const { contentPadding } = useContext(ScreenInsetsContext);
  return (
    <FlashList
      renderScrollComponent={ScreenScrollView}
      // Anchoring would scroll past the first rows after a sort or a cleared search.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: fullBleed ? 0 : GUTTER,
        paddingBottom: contentPadding,
      }}
      {...listProps}
    />
  );
}
