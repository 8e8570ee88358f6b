import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { FormTextField } from '../../../components/FormTextField';
import { SwitchRow } from '../../../components/SwitchRow';
import type { Pack } from '../../../domain/items/item';
import { EditorSheet } from '../../common/EditorSheet';
import { PackSizeFields } from '../../common/packs/PackSizeFields';
import { usePackForm } from '../../common/packs/usePackForm';

const BLANK_PACK = { size: 0, barcode: null, price: 0 };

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

  const usualCaption = t`Your lists will plan with this pack`;

  return (
    <EditorSheet
      title={pack ? t`Other pack` : t`Add a pack`}
      caption={t`Another size or brand of this item`}
      isDirty={formState.isDirty || isUsual}
      saveLabel={t`Done`}
      removeLabel={t`Remove pack`}
      onSave={() => void savePack()}
      onRemove={pack && onRemove}
      onClose={onClose}
    >
      <PackSizeFields control={control} unit={unit} />
      <FormTextField
        control={control}
        name="barcode"
        label={t`Its barcode`}
        placeholder={t`Optional`}
        keyboardType="number-pad"
      />
      <SwitchRow
        aria-label={t`Make it the usual pack`}
        accessibilityHint={usualCaption}
        title={t`Make it the usual pack`}
        caption={usualCaption}
        checked={isUsual}
        onChange={setIsUsual}
      />
    </EditorSheet>
  );
}
