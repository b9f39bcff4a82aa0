import type { LocatedFind } from '@leafmark/domain/finds';
import { getFindTitle } from '../find/labels';
import type { MapPin } from './types';

export function toMapPin(find: LocatedFind): MapPin {
  const { id, lat, lng, label } = find;
  return { id, lat, lng, title: getFindTitle(find), label };
}
