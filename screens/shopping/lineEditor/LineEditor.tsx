import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectItemsById } from '../../../store/selectors/records';
import { useItemLines, useOneOffLine } from '../useLines';
import { LineSheet } from './LineSheet';
import { OneOffSheet } from './OneOffSheet';

export type EditTarget = { lineKeys: readonly string[] } | { oneOffId: string };

type LineEditorProps = { target: EditTarget; onClose: () => void };

/** The sheet for the pressed row. It renders nothing once its line is removed. */
export function LineEditor({ target, onClose }: LineEditorProps) {
  const [line, ...otherLines] = useItemLines(
    'lineKeys' in target ? target.lineKeys : [],
  );
  const oneOffLine = useOneOffLine(
    'oneOffId' in target ? target.oneOffId : null,
  );
  const item = useAppSelector(
    state => line && selectItemsById(state).get(line.itemId),
  );

  if (oneOffLine) return <OneOffSheet line={oneOffLine} onClose={onClose} />;
  if (!line || !item) return null;
  return (
    <LineSheet item={item} lines={[line, ...otherLines]} onClose={onClose} />
  );
}
