import { useCallback } from 'react';
import { useCore } from '../app/AppContext';
import { loadSuggestions, type Suggestions } from '../operations/suggestions';
import { useAsyncRead } from './useAsyncRead';

const NO_SUGGESTIONS: Suggestions = { clients: [], properties: [], recentTrips: [] };

/** Loads the suggestions once per mount. A form works without them, so it never waits for them. */
export function useSuggestions(): Suggestions {
  const core = useCore();
  return useAsyncRead(useCallback(() => loadSuggestions(core), [core])).value ?? NO_SUGGESTIONS;
}
