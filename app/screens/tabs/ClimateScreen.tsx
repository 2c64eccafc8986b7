import type { ReactNode } from "react";
import { ThermostatList } from "@/components/climate/ThermostatList";
import type { AllOffAction } from "@/components/property/allOffAction";
import { AllOffFrame } from "@/components/property/AllOffFrame";
import { useVisibleScreen } from "@/components/property/useVisibleScreen";
import { listEntities } from "@/lib/controller/sessionState";

const ALL_OFF_ACTION: AllOffAction = {
  noun: "thermostat",
  note: "Heating and cooling stay off until someone turns them on again.",
  warning: {
    title: "Risk of freezing",
    message: "Without heat, pipes can freeze and burst in cold weather.",
  },
  listTargets: ({ thermostat }) =>
    thermostat.loadState === "complete" && thermostat.isCurrent ? listEntities(thermostat) : [],
  createCommand: (number) => ({ type: "setThermostatMode", number, value: "off" }),
};

export function ClimateScreen(): ReactNode {
  useVisibleScreen("climate");
  return (
    <AllOffFrame title="Climate" action={ALL_OFF_ACTION}>
      <ThermostatList />
    </AllOffFrame>
  );
}
