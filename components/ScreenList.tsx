import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { type Ref, useContext } from 'react';
import { GUTTER } from '../theme/layout';
import { ScreenInsetsContext } from './ScreenInsetsContext';
import { ScreenScrollView } from './ScreenScrollView';

/** Half the default. With the default, a list opens with as many rows below the viewport as in it. */
const DRAW_DISTANCE = 125;
/** The default mounts the first rows two at a time, with a commit for each pair. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 10 };

type ScreenListProps<Item> = FlashListProps<Item> & {
  /** Removes the gutters, for rows that swipe to the screen edge. */
  fullBleed?: boolean;
  ref?: Ref<FlashListRef<Item>>;
};

/** The list body of a screen with `scrollable={false}`. */
export function ScreenList<Item>({
  fullBleed = false,
  renderItem,
  ...listProps
}: ScreenListProps<Item>) {
  const { contentPadding } = useContext(ScreenInsetsContext);
  return (
    <FlashList
      renderScrollComponent={ScreenScrollView}
      drawDistance={DRAW_DISTANCE}
      overrideProps={OVERRIDE_PROPS}
      // Anchoring would scroll past the first rows after a sort or a cleared search.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: fullBleed ? 0 : GUTTER,
        paddingBottom: contentPadding,
      }}
      // After `data` shrinks, FlashList can render an index beyond its end.
      renderItem={info =>
        info.item === undefined || !renderItem ? null : renderItem(info)
      }
      {...listProps}
    />
  );
}
