export interface SensorProperties {
  number: number;
  name: string;
  kind: "outdoorTemperature" | "temperature" | "humidity" | "other";
}

/** A status does not say which kind of sensor it describes, so it holds the reading for each kind. */
export interface SensorStatus {
  number: number;
  /** In °C. Null is "no reading". */
  temperature: number | null;
  /** In whole percents. Null is "no reading". */
  humidity: number | null;
}

export interface Sensor extends SensorProperties, SensorStatus {}
