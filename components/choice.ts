export type ChoiceValue = string | number;

export type ChoiceOption<Value extends ChoiceValue> = {
  value: Value;
  label: string;
  /** Replaces an abbreviated `label` for screen readers. */
  accessibleName?: string;
};

/** The props shared by the single-choice controls. */
export type ChoiceProps<Value extends ChoiceValue> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};
