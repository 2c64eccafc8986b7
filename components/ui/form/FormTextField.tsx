import type { ReactNode } from "react";
import { useController, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";
import { TextField, type TextFieldProps } from "./TextField";

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  "ref" | "value" | "errorMessage"
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Makes the keyboard's return key a "next" key that calls this function and keeps the keyboard open. */
  onNext?(): void;
}

/** A TextField bound to a react-hook-form field. `onChangeText` runs after the form has the new value. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onNext,
  onChangeText,
  onBlur,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      returnKeyType={onNext ? "next" : "done"}
      submitBehavior={onNext ? "submit" : "blurAndSubmit"}
      onSubmitEditing={onNext}
      {...fieldProps}
      ref={ref}
      value={value}
      errorMessage={fieldState.error?.message}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
