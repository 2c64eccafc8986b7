import { clsx } from "clsx";
import { type ReactNode, useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { Pressable } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { SegmentedControl } from "@/components/ui/controls/SegmentedControl";
import { FieldFrame } from "@/components/ui/form/FieldFrame";
import { FormTextField } from "@/components/ui/form/FormTextField";
import { Icon } from "@/components/ui/Icon";
import { OptionSheet } from "@/components/ui/sheet/OptionSheet";
import { CAMERA_BRANDS, type CameraBrand, findCameraBrand } from "@/lib/camera/cameraBrands";
import { LocationField } from "./LocationField";
import type { CameraFormMethods } from "./useCameraForm";

const MODE_OPTIONS = [
  { value: "mjpeg", label: "Live video" },
  { value: "snapshot", label: "Still pictures" },
] as const;

const CHANNEL_FIELD_BY_KIND = {
  number: { label: "Channel", inputMode: "numeric", hint: "1, unless the camera is behind a recorder." },
  shortName: { label: "Short name", inputMode: "text", hint: "From the camera’s settings in Blue Iris." },
} as const;

export function BrandFields({ form }: { form: CameraFormMethods }): ReactNode {
  const { control, setValue, setFocus } = form;
  const { field, fieldState } = useController({ control, name: "brandName" });
  const brandMode = useWatch({ control, name: "brandMode" });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const brand = findCameraBrand(field.value);
  const hint = brand?.hints?.[brandMode];

  function selectBrand({ name, defaultMode, channelKind }: CameraBrand): void {
    setValue("brandMode", defaultMode);
    if (channelKind !== brand?.channelKind) setValue("channel", channelKind === "shortName" ? "" : "1");
    field.onChange(name);
  }

  return (
    <>
      <FieldFrame label="Brand" errorMessage={fieldState.error?.message}>
        <Pressable
          role="button"
          aria-label={`Brand, ${brand?.name ?? "not chosen"}`}
          onPress={() => setIsSheetOpen(true)}
          className={clsx(
            "min-h-control flex-row items-center rounded-full border-2 px-[18px] active:opacity-60",
            fieldState.error ? "border-error" : "border-outline",
          )}
        >
          <AppText
            color={brand ? "foreground" : "muted"}
            weight={brand ? "medium" : "regular"}
            className="flex-1"
          >
            {brand?.name ?? "Choose a brand"}
          </AppText>
          <Icon name="chevron-down" />
        </Pressable>
      </FieldFrame>
      <LocationField
        form={form}
        name="address"
        label="Address"
        placeholder="192.168.1.20"
        hint="IP address or host name, with :port if needed."
      />
      {brand?.channelKind && (
        <FormTextField
          control={control}
          name="channel"
          autoCapitalize="none"
          onNext={() => setFocus("username")}
          {...CHANNEL_FIELD_BY_KIND[brand.channelKind]}
        />
      )}
      {brand?.paths.mjpeg && brand.paths.snapshot && (
        <SegmentedControl
          label="Picture type"
          options={MODE_OPTIONS}
          value={brandMode}
          onChange={(mode) => setValue("brandMode", mode)}
        />
      )}
      {hint !== undefined && (
        <AppText variant="caption" color="muted" className="-mt-2.5 px-5">
          {hint}
        </AppText>
      )}
      <OptionSheet
        isOpen={isSheetOpen}
        title="Camera brand"
        subtitle="Not listed? Paste the camera’s URL instead."
        options={CAMERA_BRANDS.map((option) => ({
          label: option.name,
          isSelected: option === brand,
          onPress: () => selectBrand(option),
        }))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
