import { useOwnPosition } from './useOwnPosition';
import { useRouteProgress } from './useRouteProgress';

/** Renders on every ping, so call it in the smallest component that shows the result. */
export function useOwnProgress(ride) {
  const position = useOwnPosition();
  return { position, progress: useRouteProgress(ride, position) };
}
