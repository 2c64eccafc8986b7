import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Keyboard } from "react-native";
import { AddressFields } from "@/components/controllers/AddressFields";
import { ConnectionTestNotice } from "@/components/controllers/ConnectionTestNotice";
import { HomeAddressSection } from "@/components/controllers/HomeAddressSection";
import { useConnectionTest } from "@/components/controllers/useConnectionTest";
import type { RootScreenProps } from "@/components/navigation/routes";
import { Button } from "@/components/ui/controls/Button";
import { FormPanel } from "@/components/ui/form/FormPanel";
import { FormTextField } from "@/components/ui/form/FormTextField";
import { useDiscardConfirmation } from "@/components/ui/form/useDiscardConfirmation";
import { InlineNotice } from "@/components/ui/InlineNotice";
import { ScreenFrame } from "@/components/ui/screen/ScreenFrame";
import { getConnectionTarget } from "@/lib/controller/connectionTarget";
import {
  CONNECTION_FIELD_NAMES,
  connectionSchema,
  createProfileFormSchema,
  getProfileChanges,
  getProfileFormValues,
  type ProfileFormOutput,
} from "@/lib/domain/profile/profileForm";
import { useAppStores, useProfile } from "@/lib/stores/hooks";
import { recordConnectionResult } from "@/lib/stores/recordConnectionResult";

export function ControllerFormScreen({ route, navigation }: RootScreenProps<"ControllerForm">): ReactNode {
  const { profileId } = route.params;
  const { profiles: profileStore } = useAppStores();
  const profile = useProfile(profileId);
  // Read once, so that a new profile does not conflict with itself after the save.
  const [otherProfiles] = useState(() =>
    profileStore.getState().profiles.filter(({ id }) => id !== profileId),
  );
  const form = useForm({
    defaultValues: getProfileFormValues(profile),
    resolver: zodResolver(createProfileFormSchema(otherProfiles.map(({ name }) => name))),
  });
  const { isDirty, isSubmitting, errors } = form.formState;
  const { discardSheet, leaveForm } = useDiscardConfirmation(isDirty);
  const connectionTest = useConnectionTest();
  const isSavingRef = useRef(false);

  function handleConnectionChange(): void {
    connectionTest.reset();
    // Before the first Save, the form does not validate on its own.
    const invalidNames = CONNECTION_FIELD_NAMES.filter((name) => name in errors);
    if (invalidNames.length > 0) void form.trigger(invalidNames);
  }

  async function runConnectionTest(): Promise<void> {
    if (!(await form.trigger(CONNECTION_FIELD_NAMES, { shouldFocus: true }))) return;
    Keyboard.dismiss();
    const details = connectionSchema.parse(form.getValues());
    const target = getConnectionTarget({ ...details, id: profileId }, otherProfiles);
    if (target !== null) await connectionTest.start(target);
  }

  async function storeProfile(output: ProfileFormOutput): Promise<string> {
    const { createProfile, updateProfile } = profileStore.getState();
    if (profileId === undefined) return (await createProfile(output)).id;
    await updateProfile(profileId, (current) => getProfileChanges(current, output));
    return profileId;
  }

  async function saveProfile(output: ProfileFormOutput): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    try {
      const savedId = await storeProfile(output);
      const { result } = connectionTest;
      if (result?.errorCode === null)
        await recordConnectionResult(profileStore, savedId, result.systemInformation);
      if (navigation.isFocused()) leaveForm();
    } catch {
      isSavingRef.current = false;
      form.setError("root", { message: "Check that your phone has free storage, then try again." });
    }
  }

  return (
    <ScreenFrame
      navigationButton="back"
      title={profile ? "Edit controller" : "Add controller"}
      action={{
        label: "Setup help",
        icon: "help",
        isIconOnly: true,
        onPress: () => navigation.push("SetupHelp"),
      }}
    >
      <FormPanel
        hasFooterResult={connectionTest.result !== null || errors.root !== undefined}
        footer={
          <>
            {connectionTest.result && <ConnectionTestNotice result={connectionTest.result} />}
            {errors.root && (
              <InlineNotice isAnnounced tone="error" title="Not saved" message={errors.root.message} />
            )}
            <Button
              label={connectionTest.isRunning ? "Testing…" : "Test connection"}
              icon="lan-connect"
              variant="tonal"
              isBusy={connectionTest.isRunning}
              onPress={runConnectionTest}
            />
            <Button label="Save" isBusy={isSubmitting} onPress={() => form.handleSubmit(saveProfile)()} />
          </>
        }
      >
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          placeholder="Home"
          autoCapitalize="words"
          onNext={() => form.setFocus("host")}
        />
        <AddressFields
          form={form}
          kind="main"
          onChange={handleConnectionChange}
          onNext={() => form.setFocus("keyHex")}
        />
        <FormTextField
          control={form.control}
          name="keyHex"
          label="Encryption key"
          isSecure
          autoComplete="off"
          autoFocus={profile?.keyHex === null}
          hint={profile?.keyHex === null ? "Keys stay out of backups. Enter this one again." : undefined}
          onChangeText={handleConnectionChange}
        />
        <InlineNotice message="Your keypad shows the key in two parts. Enter both; dashes are fine." />
        <HomeAddressSection form={form} otherProfiles={otherProfiles} onChange={handleConnectionChange} />
      </FormPanel>
      {discardSheet}
    </ScreenFrame>
  );
}
