import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../components/Button';
import { StackScreen } from '../../components/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <StackScreen>
      <Button label="Restart" onPress={resetErrorBoundary} />
    </StackScreen>
  );
}
