import type { PointChunk } from '../../domain/records/trackerState';
import { COLLECTIONS } from '../collections';
import type { PointChunkRepository } from '../Database';
import type { RecordStore } from '../RecordStore';

export function createPointChunkRepository(store: RecordStore<PointChunk>): PointChunkRepository {
  async function findChunks(legId: string): Promise<PointChunk[]> {
    const chunks = await store.findRecords({ selector: { legId }, sort: [{ id: 'asc' }] });
    return chunks.sort((first, second) => first.chunkIndex - second.chunkIndex);
  }

  return {
    findChunks,
    saveChunk: (chunk) => store.saveRecords([chunk]),

    async deleteChunks(legId) {
      const chunks = await findChunks(legId);
      await store.deleteRecords(chunks.map((chunk) => COLLECTIONS.pointChunks.getId(chunk)));
    },
  };
}
