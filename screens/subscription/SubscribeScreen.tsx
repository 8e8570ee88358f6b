import type { ScreenProps } from '../../navigation/routes';
import { Paywall } from './Paywall';

export function SubscribeScreen({ navigation }: ScreenProps<'Paywall'>) {
  return <Paywall onSubscribed={navigation.goBack} />;
}
