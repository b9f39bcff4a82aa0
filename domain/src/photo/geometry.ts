export interface Size {
  width: number;
  height: number;
}

export interface CropRect extends Size {
  originX: number;
  originY: number;
}

/** A placement frame centred in a preview that the camera image covers. */
export interface Viewfinder {
  preview: Size;
  frame: Size;
  /** True if the camera rotates photos with the device while the preview stays fixed. */
  rotatesWithDevice: boolean;
}

const isLandscape = ({ width, height }: Size) => width > height;
const transposeSize = ({ width, height }: Size): Size => ({ width: height, height: width });

function scaleSize({ width, height }: Size, factor: number): Size {
  return { width: Math.max(1, Math.round(width * factor)), height: Math.max(1, Math.round(height * factor)) };
}

/** Returns the whole pixels of the upright `photo` that the frame showed. */
export function mapFrameToPhoto(viewfinder: Viewfinder, photo: Size): CropRect {
  // A phone held flat over a leaf often reports landscape.
  const isRotated = viewfinder.rotatesWithDevice && isLandscape(photo) !== isLandscape(viewfinder.preview);
  const preview = isRotated ? transposeSize(viewfinder.preview) : viewfinder.preview;
  const frame = isRotated ? transposeSize(viewfinder.frame) : viewfinder.frame;

  const crop = scaleSize(frame, Math.min(photo.width / preview.width, photo.height / preview.height));
  const width = Math.min(crop.width, photo.width);
  const height = Math.min(crop.height, photo.height);
  return {
    originX: Math.floor((photo.width - width) / 2),
    originY: Math.floor((photo.height - height) / 2),
    width,
    height,
  };
}

/** Scales down, never up, so that the long edge is at most `maxEdgePx`. */
export function limitLongEdge(size: Size, maxEdgePx: number): Size {
  return scaleSize(size, Math.min(1, maxEdgePx / Math.max(size.width, size.height)));
}
