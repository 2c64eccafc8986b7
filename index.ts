import { registerApp } from "@/app/registerApp";
import { nativeServices } from "@/services/nativeServices";

registerApp(nativeServices);
