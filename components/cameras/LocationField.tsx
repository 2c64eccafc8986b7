import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { FormTextField } from "@/components/ui/form/FormTextField";
import { type CameraFormMethods, moveFormLogin } from "./useCameraForm";

interface LocationFieldProps {
  form: CameraFormMethods;
  name: "url" | "address";
  label: string;
  placeholder: string;
  hint: string;
}

/** A URL or address field. A pasted login moves to the login fields at once; a typed one when complete. */
export function LocationField({ form, name, ...fieldProps }: LocationFieldProps): ReactNode {
  const previousText = useWatch({ control: form.control, name });
  return (
    <FormTextField
      {...fieldProps}
      control={form.control}
      name={name}
      inputMode="url"
      autoCapitalize="none"
      autoComplete="off"
      onChangeText={(text) => {
        const isPaste = text.length > 1 && Math.abs(text.length - previousText.length) > 1;
        if (isPaste) moveFormLogin(form);
      }}
      onNext={() => form.setFocus("username")}
    />
  );
}
