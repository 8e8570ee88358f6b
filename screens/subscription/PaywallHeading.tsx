import { useWindowDimensions, View } from 'react-native';
import { JarShelf } from '../../components/JarShelf';
import { Text } from '../../components/Text';
import type { AccessStatus } from '../../domain/access';
import { useIsLargeText } from '../../theme/layout';
import { STORE_NAME } from './storeName';

/** In a shorter window, the illustration would push the plan's terms out of view. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 760;

const HEADINGS: Record<AccessStatus, { title: string; text: string }> = {
  free: {
    title: 'Fill the shelves without the big bill',
    text: 'One plan, with everything in Putby.',
  },
  freePeriodEnded: {
    title: 'Keep your reserve growing',
    text: 'Your free days have ended. Everything you added is still here.',
  },
  lapsed: {
    title: 'Pick up where you left off',
    text: 'Your plan has ended, so Putby is read-only. Nothing has been deleted.',
  },
  trial: {
    title: 'Your free trial is running',
    text: `It becomes a monthly plan unless you cancel in ${STORE_NAME} at least a day before it ends.`,
  },
  subscribed: {
    title: 'You’re subscribed',
    text: `Everything in Putby is yours. You can see your next payment, or cancel, in ${STORE_NAME}.`,
  },
};

export function PaywallHeading({ status }: { status: AccessStatus }) {
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isIllustrated = height >= MIN_ILLUSTRATED_WINDOW_HEIGHT && !isLargeText;
  const { title, text } = HEADINGS[status];
  return (
    <View className="items-center gap-4 pb-1">
      {isIllustrated && <JarShelf width={232} />}
      <View className="gap-1.5">
        <Text
          variant={isIllustrated ? 'title' : 'headline'}
          className="max-w-[290px] self-center text-center"
        >
          {title}
        </Text>
        <Text color="textSecondary" className="text-center">
          {text}
        </Text>
      </View>
    </View>
  );
}
