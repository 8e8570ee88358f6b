import { t } from '@lingui/core/macro';
import { Text } from '../../components/Text';

export function TechnicalDetail({ detail }: { detail: string }) {
  return (
    <Text selectable variant="small" color="textSecondary">
      {t`Technical detail: ${detail}`}
    </Text>
  );
}
