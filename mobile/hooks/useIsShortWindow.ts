import { useWindowDimensions } from 'react-native';
import { breakpoints } from '../styles/tokens';

/** True on a small phone, where decoration shrinks so that the main action needs no scrolling. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < breakpoints.tall;
}
