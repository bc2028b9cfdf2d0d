import { Mutex } from 'async-mutex';
import {
  findNearest,
  isSameSpot,
  type Position,
  SAME_SPOT_RADIUS_METERS,
} from '../../domain/places/geo';
import type { SpotLabel } from '../../domain/records/spotLabel';
import type { SpotLabelRepository } from '../Database';
import { buildAreaSelector } from '../positionIndex';
import type { RecordStore } from '../RecordStore';

export function createSpotLabelRepository(store: RecordStore<SpotLabel>): SpotLabelRepository {
  const saveMutex = new Mutex();

  async function findSpotLabels(position: Position): Promise<SpotLabel[]> {
    const candidates = await store.findRecords({
      selector: buildAreaSelector(position, SAME_SPOT_RADIUS_METERS),
    });
    return candidates.filter((candidate) => isSameSpot(candidate.position, position));
  }

  return {
    async findLabel(position) {
      const spotLabels = await findSpotLabels(position);
      return findNearest(spotLabels, position, () => SAME_SPOT_RADIUS_METERS)?.label ?? null;
    },

    saveLabel: (position, label) =>
      saveMutex.runExclusive(async () => {
        const replacedIds = (await findSpotLabels(position)).map(({ id }) => id);
        const id = `${position.lat},${position.lng}`;
        await store.replaceRecords(replacedIds, () =>
          label === null ? [] : [{ id, position, label }],
        );
      }),
  };
}
