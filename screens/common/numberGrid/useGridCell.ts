import { useEffect, useRef } from 'react';
import type {
  TextInputHandle,
  TextInputProps,
} from '../../../components/TextInput';
import { useServices } from '../../../hooks/useServices';
import { formatDecimalInput } from '../../../i18n/numbers';
import type { GridColumn, GridControl, RecordEdits } from './types';

/** Binds one input to a cell of `useNumberGrid`. An initial value of 0 shows as a blank field. */
export function useGridCell<Name extends string>(
  control: GridControl<Name>,
  record: { id: string } & Record<Name, number>,
  column: GridColumn<Name>,
  edits: RecordEdits<Name> | undefined,
  formatInput = formatDecimalInput,
) {
  const { locale } = useServices();
  const ref = useRef<TextInputHandle>(null);
  const { id } = record;
  const { registerInput } = control;
  useEffect(() => {
    if (ref.current) return registerInput({ id, column }, ref.current);
  }, [registerInput, id, column]);

  const edit = edits?.[column.name];
  const initialValue: number = record[column.name];
  const inputProps = {
    ref,
    value:
      edit?.text ??
      (initialValue > 0
        ? formatInput(initialValue, locale.getDecimalSeparator())
        : ''),
    onChangeText: text => control.setText({ id, column }, text),
    onSubmitEditing: () => control.focusNextCell({ id, column }),
    keyboardType: 'decimal-pad',
    // On iOS, React Native shows this key in a bar above the decimal pad.
    returnKeyType: 'next',
    submitBehavior: 'submit',
    selectTextOnFocus: true,
  } satisfies TextInputProps;
  return { inputProps, error: control.showsErrors ? edit?.error : undefined };
}
