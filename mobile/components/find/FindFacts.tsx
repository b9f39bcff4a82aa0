import { formatCaptureTime, hasPosition, type Find } from '@leafmark/domain/finds';
import { Fact } from './Fact';
import { describePosition } from './labels';

/** When and where a Find was made. */
export function FindFacts({ find }: { find: Find }) {
  return (
    <>
      <Fact
        icon="calendar-blank-outline"
        title={formatCaptureTime(find, 'D MMMM YYYY')}
        detail={formatCaptureTime(find, 'dddd [at] HH:mm')}
      />
      {hasPosition(find) && <Fact icon="map-marker-outline" {...describePosition(find)} />}
    </>
  );
}
