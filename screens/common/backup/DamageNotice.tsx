import { t } from '@lingui/core/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Notice } from '../../../components/Notice';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { summarizeDamage } from './backupText';

/** Renders nothing unless a record was set aside since the user last reviewed them. */
export function DamageNotice() {
  const navigation = useAppNavigation();
  const { records, isAcknowledged } = useAppSelector(
    state => state.damageReport,
  );
  if (isAcknowledged) return null;
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={t`Something couldn’t be read`}
      text={t`Set aside: ${{ recordNames: summarizeDamage(records) }}. Everything else is here.`}
      action={{
        label: t`Details`,
        onPress: () => navigation.navigate('DamagedRecords'),
      }}
    />
  );
}
