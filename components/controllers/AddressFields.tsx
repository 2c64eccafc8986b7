import type { ReactNode } from "react";
import type { UseFormReturn } from "react-hook-form";
import { View } from "react-native";
import { FormTextField } from "@/components/ui/form/FormTextField";
import { useIsCompactLayout } from "@/components/ui/hooks/useIsCompactLayout";
import { parsePastedAddress } from "@/lib/domain/profile/pastedAddress";
import {
  DEFAULT_PORT,
  type ProfileFormOutput,
  type ProfileFormValues,
} from "@/lib/domain/profile/profileForm";

export type ProfileForm = UseFormReturn<ProfileFormValues, unknown, ProfileFormOutput>;

// The window width at which the port fits beside the address.
const MIN_SINGLE_ROW_WIDTH = 350;

const FIELDS_BY_KIND = {
  main: {
    hostName: "host",
    portName: "port",
    hostLabel: "Address",
    portLabel: "Port",
    placeholder: "home.example.net",
  },
  home: {
    hostName: "homeHost",
    portName: "homePort",
    hostLabel: "Home Wi-Fi address",
    portLabel: "Home port",
    placeholder: "192.168.1.20",
  },
} as const;

interface AddressFieldsProps {
  form: ProfileForm;
  kind: keyof typeof FIELDS_BY_KIND;
  onChange(): void;
  onNext?(): void;
}

export function AddressFields({ form, kind, onChange, onNext }: AddressFieldsProps): ReactNode {
  const { hostName, portName, hostLabel, portLabel, placeholder } = FIELDS_BY_KIND[kind];
  const isSingleRow = !useIsCompactLayout(MIN_SINGLE_ROW_WIDTH);

  function copyPastedPort(text: string): void {
    const address = parsePastedAddress(text);
    if ("problem" in address || address.port === null) return;
    form.setValue(portName, String(address.port), { shouldDirty: true, shouldValidate: true });
  }

  function normalizeHost(): void {
    const address = parsePastedAddress(form.getValues(hostName));
    if ("host" in address) form.setValue(hostName, address.host, { shouldDirty: true });
  }

  return (
    <View className={isSingleRow ? "flex-row gap-2" : "gap-3.5"}>
      <FormTextField
        control={form.control}
        name={hostName}
        label={hostLabel}
        placeholder={placeholder}
        inputMode="url"
        autoCapitalize="none"
        className={isSingleRow ? "flex-1" : undefined}
        onChangeText={(text) => {
          copyPastedPort(text);
          onChange();
        }}
        onBlur={normalizeHost}
        onNext={onNext}
      />
      <FormTextField
        control={form.control}
        name={portName}
        label={portLabel}
        placeholder={String(DEFAULT_PORT)}
        inputMode="numeric"
        className={isSingleRow ? "w-28" : undefined}
        onChangeText={() => {
          normalizeHost();
          onChange();
        }}
        onNext={onNext}
      />
    </View>
  );
}
