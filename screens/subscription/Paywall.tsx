import { Button } from '../../components/Button';
import { StackScreen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useAppNavigation } from '../../hooks/useAppNavigation';

type PaywallProps = {
  /** Called after a purchase or a restore has granted access. */
  onSubscribed?: () => void;
};

export function Paywall({ onSubscribed }: PaywallProps) {
  const navigation = useAppNavigation();
  return (
    <StackScreen header={<StackHeader onClose={navigation.goBack} />}>
      <Button label="Restore" onPress={() => onSubscribed?.()} />
    </StackScreen>
  );
}
