/** Passes each of `fixes` to the tracker at its own timestamp. No timer fires in between. */
export async function deliverFixes(core, fixes) {
  for (const fix of fixes) {
    core.services.clock.setTimestamp(fix.timestamp);
    await core.tracker.handleFixes([fix]);
  }
}
