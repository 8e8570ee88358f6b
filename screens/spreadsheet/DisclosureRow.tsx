import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Icon } from '../../components/Icon';
import { ListRow, type ListRowProps } from '../../components/ListRow';

/** A row that shows or hides the rows after it. */
export function DisclosureRow({
  isExpanded,
  ...rowProps
}: ListRowProps & { isExpanded: boolean }) {
  return (
    <ListRow
      aria-expanded={isExpanded}
      indicator={
        <Icon
          icon={isExpanded ? ChevronUp : ChevronDown}
          color="textSecondary"
          size={18}
        />
      }
      {...rowProps}
    />
  );
}
