import { type ReactNode, useState } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsReadOnly } from '../../store/selectors/records';
import { Paywall } from './Paywall';

/**
 * Shows the Paywall in place of an editor that opens while read-only, and the
 * editor once access returns. An editor that is already open stays open, so
 * that a lapse loses nothing typed.
 */
export function WriteAccessGate({ children }: { children: ReactNode }) {
  const isReadOnly = useAppSelector(selectIsReadOnly);
  const [isUnlocked, setIsUnlocked] = useState(!isReadOnly);
  if (!isReadOnly && !isUnlocked) setIsUnlocked(true);
  return isUnlocked ? children : <Paywall />;
}
