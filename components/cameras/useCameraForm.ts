import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";
import { type CameraFormOutput, cameraFormSchema } from "@/lib/camera/cameraFormSchema";
import {
  type CameraFormValues,
  createCameraFormValues,
  moveLoginToFields,
} from "@/lib/camera/cameraFormValues";
import type { Camera } from "@/lib/domain/camera";

export type CameraFormMethods = UseFormReturn<CameraFormValues, unknown, CameraFormOutput>;

export function useCameraForm(camera: Camera | undefined): CameraFormMethods {
  return useForm({ defaultValues: createCameraFormValues(camera), resolver: zodResolver(cameraFormSchema) });
}

/** Shows a login from the URL or address field in the login fields, where the password is masked. */
export function moveFormLogin({ getValues, setValue }: CameraFormMethods): void {
  const values = getValues();
  const movedValues = moveLoginToFields(values);
  for (const name of ["url", "address", "queryLogin", "username", "password"] as const) {
    if (movedValues[name] !== values[name]) setValue(name, movedValues[name], { shouldDirty: true });
  }
}
