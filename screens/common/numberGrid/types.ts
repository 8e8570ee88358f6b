import type { TextInputHandle } from '../../../components/TextInput';
import type { readNumberText } from '../formSchemas';

export type GridColumn<Name extends string> = {
  name: Name;
  rules: Parameters<typeof readNumberText>[1];
};

/** A record, or the text of a heading. */
export type GridRow = { id: string } | string;

export type GridCell<Name extends string> = {
  id: string;
  column: GridColumn<Name>;
};

export type CellEdit = { text: string } & ReturnType<typeof readNumberText>;

/** The cells of one record that have been typed in. */
export type RecordEdits<Name extends string> = Partial<Record<Name, CellEdit>>;

/** What a cell needs from its grid. Typing does not change its identity. */
export type GridControl<Name extends string> = {
  /** True from the first submit that found an error. */
  showsErrors: boolean;
  setText: (cell: GridCell<Name>, text: string) => void;
  focusNextCell: (cell: GridCell<Name>) => void;
  /** Returns the function that unregisters `input`. */
  registerInput: (cell: GridCell<Name>, input: TextInputHandle) => () => void;
};
