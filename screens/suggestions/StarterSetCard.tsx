import { plural, t } from '@lingui/core/macro';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { CheckRow } from '../../components/CheckRow';
import { IconTile } from '../../components/IconTile';
import { RowGroup } from '../../components/RowGroup';
import type { ItemKind } from '../../domain/items/categories';
import {
  STARTER_SUGGESTION_KEYS,
  listSuggestions,
} from '../../domain/catalog/suggestions';
import { formatTruncatedList } from '../../i18n/lists';
import { getLocale } from '../../i18n/locale';
import type { SuggestionSelection } from './useSuggestionSelection';

const NAMED_SUGGESTION_COUNT = 3;

type StarterSetCardProps = { kind: ItemKind; selection: SuggestionSelection };

/** Selects the starter suggestions that are not tracked yet. Renders nothing when all are tracked. */
export function StarterSetCard({
  kind,
  selection: { trackedKeys, selectedKeys, setSelected },
}: StarterSetCardProps) {
  const keys = STARTER_SUGGESTION_KEYS[kind].filter(
    key => !trackedKeys.has(key),
  );
  if (keys.length === 0) return null;

  const names = formatTruncatedList(
    listSuggestions(getLocale().language)
      .filter(({ key }) => keys.includes(key))
      .map(({ name }) => name),
    NAMED_SUGGESTION_COUNT,
  );

  const caption = plural(
    { stapleCount: keys.length },
    {
      one: `# staple in one tap: ${names}`,
      other: `# staples in one tap: ${names}`,
    },
  );

  return (
    <RowGroup className="mt-1">
      <CheckRow
        aria-label={t`Starter set`}
        accessibilityHint={caption}
        leading={<IconTile icon={Sparkles} tone="primary" />}
        title={t`Starter set`}
        caption={caption}
        checked={keys.every(key => selectedKeys.has(key))}
        onChange={isChecked => setSelected(keys, isChecked)}
      />
    </RowGroup>
  );
}
