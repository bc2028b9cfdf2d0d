// The format of usTowns.json: one string per cell of 1 degree by 1 degree.
import type { Position } from './geo';

const ROW_SEPARATOR = ';';
const FIELD_SEPARATOR = '|';
/** Three decimal places are about 100 m. */
const COORDINATE_DECIMAL_PLACES = 3;

export interface Town {
  /** `Frisco, TX`. */
  name: string;
  position: Position;
}

export function getCellKey({ lat, lng }: Position): string {
  return `${Math.floor(lat)},${Math.floor(lng)}`;
}

export function encodeTowns(towns: readonly Town[]): string {
  return towns
    .map(({ name, position: { lat, lng } }) => {
      const coordinates = [lat, lng].map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_PLACES));
      return [name, ...coordinates].join(FIELD_SEPARATOR);
    })
    .join(ROW_SEPARATOR);
}

export function decodeTowns(text: string): Town[] {
  return text.split(ROW_SEPARATOR).map((row) => {
    const [name = '', lat, lng] = row.split(FIELD_SEPARATOR);
    return { name, position: { lat: Number(lat), lng: Number(lng) } };
  });
}
