import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { EmptyView } from '../../components/EmptyView';
import { IconTile } from '../../components/IconTile';

/** Shows an icon, because the empty shelf would suggest that the data is gone. */
export function FailureHeading(textProps: { title: string; text: string }) {
  return (
    <EmptyView
      illustration={<IconTile icon={TriangleAlert} tone="warning" size={64} />}
      {...textProps}
    />
  );
}
