import { useCallback, useEffect, useState } from 'react';
import type { Observable } from 'rxjs';
import { useServices } from '../app/AppContext';

export interface ReadState<Value> {
  /** Undefined before the first result and after an error. */
  value: Value | undefined;
  /** True until the current source emits. Meanwhile `value` is that of the previous source. */
  isLoading: boolean;
  hasError: boolean;
  retry: () => void;
}

interface Emission<Value> {
  source: Observable<Value>;
  value?: Value;
  hasError: boolean;
}

/** Subscribes to `source`, which must be memoized. An error is logged and sets `hasError`. */
export function useObservable<Value>(source: Observable<Value>): ReadState<Value> {
  const { logger } = useServices();
  const [emission, setEmission] = useState<Emission<Value> | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const subscription = source.subscribe({
      next: (value) => {
        setEmission({ source, value, hasError: false });
      },
      error: (error: unknown) => {
        logger.logError(`read failed with retryCount ${retryCount}`, error);
        setEmission({ source, hasError: true });
      },
    });
    return () => {
      subscription.unsubscribe();
    };
  }, [source, logger, retryCount]);

  const retry = useCallback(() => {
    setEmission(null);
    setRetryCount((count) => count + 1);
  }, []);

  const isCurrent = emission?.source === source;
  return {
    value: emission?.value,
    isLoading: !isCurrent,
    hasError: isCurrent && emission.hasError,
    retry,
  };
}
