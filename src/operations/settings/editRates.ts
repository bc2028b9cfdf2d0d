import type { Core } from '../../app/Core';
import type { LocalDate } from '../../domain/dates/localDate';
import { findBundledPeriod } from '../../domain/money/bundledRates';

/** Stores a confirmed rate. One that equals the bundled rate still follows app updates. */
export async function saveRate(
  core: Core,
  effectiveFrom: LocalDate,
  centsPerMile: string,
): Promise<void> {
  const isUserEdited = findBundledPeriod(effectiveFrom)?.centsPerMile !== centsPerMile;
  await core.database.ratePeriods.saveItems([
    { effectiveFrom, centsPerMile, isConfirmed: true, isUserEdited },
  ]);
}

/** Restores the bundled period that begins on `effectiveFrom`, or deletes one that the user added. */
export async function resetRate(core: Core, effectiveFrom: LocalDate): Promise<void> {
  const bundledPeriod = findBundledPeriod(effectiveFrom);
  if (bundledPeriod) await core.database.ratePeriods.saveItems([bundledPeriod]);
  else await core.database.ratePeriods.deleteItems([effectiveFrom]);
}
