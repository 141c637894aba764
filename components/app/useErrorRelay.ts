import { useCallback, useState } from 'react';

/**
 * Returns a function that runs `action` and hands what it throws to the screen's error boundary. Outside a render, an
 * uncaught error would close a release build.
 */
export function useErrorRelay(): (action: () => void) => void {
  const [, setState] = useState();
  return useCallback((action) => {
    try {
      action();
    } catch (error) {
      setState(() => {
        throw error;
      });
    }
  }, []);
}
