import { View } from 'react-native';
import { JarShelf } from '../../components/JarShelf';
import { Text } from '../../components/Text';
import type { AccessStatus } from '../../domain/access/access';
import { useIsLargeText, useIsShortWindow } from '../../theme/layout';
import { STORE_NAME } from '../common/subscription/storeName';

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
  unverified: {
    title: 'We couldn’t check your plan',
    text: `Putby is read-only until ${STORE_NAME} confirms it. Nothing has been deleted.`,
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
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const isIllustrated = !isShortWindow && !isLargeText;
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
