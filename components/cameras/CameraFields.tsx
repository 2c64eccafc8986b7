import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { SegmentedControl } from "@/components/ui/controls/SegmentedControl";
import { Stepper } from "@/components/ui/controls/Stepper";
import { FormTextField } from "@/components/ui/form/FormTextField";
import { MAX_REFRESH_SEC, MIN_REFRESH_SEC } from "@/lib/camera/cameraFormValues";
import { BrandFields } from "./BrandFields";
import { LocationField } from "./LocationField";
import { type CameraFormMethods, moveFormLogin } from "./useCameraForm";

const ENTRY_METHOD_OPTIONS = [
  { value: "url", label: "Paste a URL" },
  { value: "brand", label: "Choose a brand" },
] as const;

export function CameraFields({
  form,
  hasRefreshInterval,
}: {
  form: CameraFormMethods;
  hasRefreshInterval: boolean;
}): ReactNode {
  const { control, setValue, setFocus } = form;
  const [entryMethod, refreshSec] = useWatch({ control, name: ["entryMethod", "refreshSec"] });
  const loginFieldProps = {
    control,
    placeholder: "Optional",
    autoComplete: "off",
    onFocus: () => moveFormLogin(form),
  } as const;

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Front Door"
        autoCapitalize="words"
        onNext={() => setFocus(entryMethod === "url" ? "url" : "address")}
      />
      <SegmentedControl
        label="How to find the camera"
        options={ENTRY_METHOD_OPTIONS}
        value={entryMethod}
        onChange={(method) => setValue("entryMethod", method, { shouldDirty: true })}
      />
      {entryMethod === "url" ? (
        <LocationField
          form={form}
          name="url"
          label="Stream URL"
          placeholder="http://192.168.1.20/video.mjpg"
          hint="The camera’s MJPEG or snapshot URL."
        />
      ) : (
        <BrandFields form={form} />
      )}
      <FormTextField
        {...loginFieldProps}
        name="username"
        label="Username"
        autoCapitalize="none"
        onNext={() => setFocus("password")}
      />
      <FormTextField {...loginFieldProps} name="password" label="Password" isSecure />
      {hasRefreshInterval && (
        <Stepper
          label="Refresh still pictures every"
          accessibilityLabel="refresh interval"
          value={refreshSec}
          valueText={`${refreshSec} s`}
          minimum={MIN_REFRESH_SEC}
          maximum={MAX_REFRESH_SEC}
          onChange={(value) => setValue("refreshSec", value, { shouldDirty: true })}
        />
      )}
    </>
  );
}
