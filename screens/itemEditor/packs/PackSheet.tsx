import { useState } from 'react';
import { FormTextField } from '../../../components/FormTextField';
import { SwitchRow } from '../../../components/SwitchRow';
import type { Pack } from '../../../domain/items/item';
import { EditorSheet } from '../../common/EditorSheet';
import { PackSizeFields } from '../../common/packs/PackSizeFields';
import { usePackForm } from '../../common/packs/usePackForm';

const BLANK_PACK = { size: 0, barcode: null, price: 0 };
const USUAL_CAPTION = 'Your lists will plan with this pack';

type PackSheetProps = {
  /** Absent for a new pack. */
  pack?: Pack;
  unit: string;
  /** Returns the message for a barcode that is in use. */
  findBarcodeError: (barcode: string) => string | undefined;
  onSave: (pack: Pack, isUsual: boolean) => void;
  onRemove: () => void;
  onClose: () => void;
};

export function PackSheet({
  pack,
  unit,
  findBarcodeError,
  onSave,
  onRemove,
  onClose,
}: PackSheetProps) {
  const { control, formState, handleSubmit, setError } = usePackForm(
    pack ?? BLANK_PACK,
  );
  const [isUsual, setIsUsual] = useState(false);
  const savePack = handleSubmit(values => {
    const message = values.barcode && findBarcodeError(values.barcode);
    if (message) setError('barcode', { message });
    else onSave(values, isUsual);
  });

  return (
    <EditorSheet
      title={pack ? 'Other pack' : 'Add a pack'}
      caption="Another size or brand of this item"
      isDirty={formState.isDirty || isUsual}
      saveLabel="Done"
      removeLabel="Remove pack"
      onSave={() => void savePack()}
      onRemove={pack && onRemove}
      onClose={onClose}
    >
      <PackSizeFields control={control} unit={unit} />
      <FormTextField
        control={control}
        name="barcode"
        label="Its barcode"
        placeholder="Optional"
        keyboardType="number-pad"
      />
      <SwitchRow
        aria-label="Make it the usual pack"
        accessibilityHint={USUAL_CAPTION}
        title="Make it the usual pack"
        caption={USUAL_CAPTION}
        checked={isUsual}
        onChange={setIsUsual}
      />
    </EditorSheet>
  );
}
