import { CLUSTER_IMAGES, PIN_IMAGES } from '../../assets/map/markerImages';

export function getMarkerImage(findCount: number): number {
  return CLUSTER_IMAGES.find(({ minCount }) => findCount >= minCount)?.image ?? PIN_IMAGES.pin;
}
