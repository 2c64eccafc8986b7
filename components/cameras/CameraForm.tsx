import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { Keyboard, View } from "react-native";
import { Button } from "@/components/ui/controls/Button";
import { FormPanel } from "@/components/ui/form/FormPanel";
import { useDiscardConfirmation } from "@/components/ui/form/useDiscardConfirmation";
import { ConfirmationSheet } from "@/components/ui/sheet/ConfirmationSheet";
import { type CameraFormOutput, resolveCameraSource } from "@/lib/camera/cameraFormSchema";
import type { CameraFormValues } from "@/lib/camera/cameraFormValues";
import type { Camera } from "@/lib/domain/camera";
import { useAppStores, useProfile, useShowToast } from "@/lib/stores/hooks";
import { CameraFields } from "./CameraFields";
import { CameraTestReport } from "./CameraTestReport";
import { moveFormLogin, useCameraForm } from "./useCameraForm";
import { useCameraTest } from "./useCameraTest";

const SOURCE_FIELDS = ["url", "brandName", "address", "channel", "username", "password"] as const;

/** Adds a camera to the controller, or edits `camera`. */
export function CameraForm({ controllerId, camera }: { controllerId: string; camera?: Camera }): ReactNode {
  const { cameras, cameraFeeds } = useAppStores();
  const showToast = useShowToast();
  const propertyName = useProfile(controllerId)?.name;
  const form = useCameraForm(camera);
  const { discardSheet, leaveForm } = useDiscardConfirmation(form.formState.isDirty);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  // `useWatch` types every field as optional, but each has a default value.
  const resolved = resolveCameraSource(useWatch({ control: form.control }) as CameraFormValues);
  const source = "problem" in resolved ? null : resolved;
  const { isRunning, result, startTest } = useCameraTest(source);
  const testedMode = result !== null && "mode" in result ? result.mode : null;
  const hasSavedUrl = camera !== undefined && camera.streamUrl === source?.streamUrl;
  const savedMode = hasSavedUrl ? (cameraFeeds.getFeed(camera).store.getState().mode ?? camera.mode) : null;
  const mode = testedMode ?? source?.mode ?? savedMode ?? "snapshot";

  function testCamera(): void {
    Keyboard.dismiss();
    moveFormLogin(form);
    void form.trigger(SOURCE_FIELDS, { shouldFocus: true });
    if (source !== null) startTest(source);
  }

  async function saveCamera(output: CameraFormOutput): Promise<void> {
    const details = { ...output, mode };
    try {
      if (camera === undefined) await cameras.getState().createCamera({ ...details, controllerId });
      else await cameras.getState().updateCamera(camera.id, details);
    } catch {
      return showToast("error", "The camera wasn’t saved. Try again.");
    }
    cameraFeeds.getFeed(details).retry();
    leaveForm();
  }

  async function deleteCamera({ id }: Camera): Promise<void> {
    try {
      await cameras.getState().deleteCamera(id);
    } catch {
      return showToast("error", "The camera wasn’t deleted. Try again.");
    }
    leaveForm();
  }

  return (
    <FormPanel
      hasFooterResult={result !== null}
      footer={
        <>
          {result !== null && source !== null && <CameraTestReport result={result} source={source} />}
          <View className="flex-row flex-wrap gap-2.5">
            <Button
              label="Test"
              variant="tonal"
              isBusy={isRunning}
              onPress={testCamera}
              className="grow basis-28"
            />
            <Button
              label="Save"
              isBusy={form.formState.isSubmitting}
              onPress={() => void form.handleSubmit(saveCamera)()}
              className="grow basis-28"
            />
          </View>
          {camera && (
            <Button
              label="Delete camera"
              variant="destructiveText"
              isCompact
              onPress={() => setIsConfirmingDelete(true)}
            />
          )}
        </>
      }
    >
      <CameraFields form={form} hasRefreshInterval={mode === "snapshot"} />
      {discardSheet}
      {camera && (
        <ConfirmationSheet
          isOpen={isConfirmingDelete}
          title={`Delete ${camera.name}?`}
          subtitle={propertyName}
          message="Its login and saved snapshots are removed from this phone."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => void deleteCamera(camera)}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </FormPanel>
  );
}
