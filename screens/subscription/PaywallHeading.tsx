import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { JarShelf } from '../../components/JarShelf';
import { Text } from '../../components/Text';
import type { AccessStatus } from '../../domain/access/access';
import { useIsLargeText, useIsShortWindow } from '../../theme/layout';
import { IS_APP_STORE } from '../common/subscription/storeName';

const getHeadings = (): Record<
  AccessStatus,
  { title: string; text: string }
> => ({
  free: {
    title: t`Fill the shelves without the big bill`,
    text: t`One plan, with everything in Putby.`,
  },
  freePeriodEnded: {
    title: t`Keep your reserve growing`,
    text: t`Your free days have ended. Everything you added is still here.`,
  },
  lapsed: {
    title: t`Pick up where you left off`,
    text: t`Your plan has ended, so Putby is read-only. Nothing has been deleted.`,
  },
  unverified: {
    title: t`We couldn’t check your plan`,
    text: IS_APP_STORE
      ? t`Putby is read-only until the App Store confirms it. Nothing has been deleted.`
      : t`Putby is read-only until Google Play confirms it. Nothing has been deleted.`,
  },
  trial: {
    title: t`Your free trial is running`,
    text: IS_APP_STORE
      ? t`It becomes a monthly plan unless you cancel in the App Store at least a day before it ends.`
      : t`It becomes a monthly plan unless you cancel in Google Play at least a day before it ends.`,
  },
  subscribed: {
    title: t`You’re subscribed`,
    text: IS_APP_STORE
      ? t`Everything in Putby is yours. You can see your next payment, or cancel, in the App Store.`
      : t`Everything in Putby is yours. You can see your next payment, or cancel, in Google Play.`,
  },
});

export function PaywallHeading({ status }: { status: AccessStatus }) {
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const isIllustrated = !isShortWindow && !isLargeText;
  const { title, text } = getHeadings()[status];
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
