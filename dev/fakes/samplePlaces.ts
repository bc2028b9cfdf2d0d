import type { Position } from '../../src/domain/places/geo';

export interface SamplePlace {
  address: string;
  position: Position;
}

/** Made-up addresses north of Dallas, Texas. */
export const SAMPLE_PLACES = {
  home: { address: '9 Elm Way', position: { lat: 33.1032, lng: -96.7714 } },
  office: { address: '100 Main Street', position: { lat: 33.1507, lng: -96.8236 } },
  alderCourt: { address: '418 Alder Court', position: { lat: 33.2148, lng: -96.6891 } },
  birchLane: { address: '72 Birch Lane', position: { lat: 33.1921, lng: -96.7743 } },
  canyonRoad: { address: '1905 Canyon Road', position: { lat: 33.2263, lng: -96.7982 } },
  doverStreet: { address: '36 Dover Street', position: { lat: 33.2094, lng: -96.8471 } },
  eastfieldDrive: { address: '2210 Eastfield Drive', position: { lat: 33.1786, lng: -96.8894 } },
  fernHollow: { address: '58 Fern Hollow', position: { lat: 33.1312, lng: -96.9017 } },
  gardenPath: { address: '731 Garden Path', position: { lat: 33.0945, lng: -96.8652 } },
  signShop: { address: '500 Market Street', position: { lat: 33.0652, lng: -96.7498 } },
  gym: { address: '14 Commerce Plaza', position: { lat: 33.1189, lng: -96.7362 } },
} satisfies Record<string, SamplePlace>;
