import type { ScreenProps } from '../../navigation/routes';
import { Paywall } from './Paywall';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  return <Paywall onSubscribed={navigation.goBack} />;
}
