/** A white canvas, since a JPEG turns transparency black and a QR code needs its margin. */
export function blankCanvas(
  width: number,
  height: number,
): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const pen = canvas.getContext('2d')!;
  pen.fillStyle = '#fff';
  pen.fillRect(0, 0, width, height);
  return pen;
}

const LONGEST_SIDE = 1600;

/** Draws an image no larger than a phone would keep it. Rejects when it is no image. */
export async function drawScaled(
  address: string,
): Promise<CanvasRenderingContext2D> {
  const image = Object.assign(new Image(), {src: address});
  await image.decode();
  const scale = Math.min(1, LONGEST_SIDE / Math.max(image.width, image.height));
  const width = Math.ceil(image.width * scale);
  const height = Math.ceil(image.height * scale);
  const pen = blankCanvas(width, height);
  pen.drawImage(image, 0, 0, width, height);
  return pen;
}
