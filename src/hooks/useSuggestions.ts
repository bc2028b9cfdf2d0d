import { useCallback } from 'react';
import { useCore } from '../app/AppContext';
import { loadSuggestions, type Suggestions } from '../operations/trips/suggestions';
import { useAsyncRead } from './useAsyncRead';

const NO_SUGGESTIONS: Suggestions = { clients: [], properties: [], recentTrips: [] };

/** Loads the suggestions once per mount. A form works without them, so it never waits for them. */
export function useSuggestions(): Suggestions {
  const core = useCore();
  const read = useCallback(() => loadSuggestions(core), [core]);
  return useAsyncRead(read).value ?? NO_SUGGESTIONS;
}
