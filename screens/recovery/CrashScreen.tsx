import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';
import { StackScreen } from '../../components/Screen';
import { useServices } from '../../hooks/useServices';
import { DataExportRow } from '../common/backup/DataExportRow';
import { FailureHeading } from './FailureHeading';
import { TechnicalDetail } from './TechnicalDetail';

/** The error boundary's fallback. It renders outside navigation. */
export function CrashScreen({ error, resetErrorBoundary }: FallbackProps) {
  const { splash } = useServices();
  // An error during launch occurs before the navigator hides the splash screen.
  useEffect(() => {
    void splash.hide();
  }, [splash]);

  return (
    <StackScreen
      footer={<Button label={t`Restart`} onPress={resetErrorBoundary} />}
    >
      <FailureHeading
        title={t`Something went wrong`}
        text={t`Everything you saved is still on this phone. Restart to continue, or export a copy first.`}
      />
      <RowGroup>
        <DataExportRow />
      </RowGroup>
      <TechnicalDetail detail={String(error)} />
    </StackScreen>
  );
}
