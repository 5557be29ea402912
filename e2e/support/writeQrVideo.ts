import { writeFile } from 'node:fs/promises';
import QRCode from 'qrcode';
import sharp from 'sharp';

const WIDTH = 640;
const HEIGHT = 360;
const CODE_SIZE = 280;

/** Writes a one-frame Y4M video that shows one QR code for each of up to two `payloads`. */
export async function writeQrVideo(filePath: string, payloads: string[]): Promise<void> {
  const overlays = await Promise.all(
    payloads.map(async (payload, index) => ({
      input: await QRCode.toBuffer(payload, { errorCorrectionLevel: 'H', width: CODE_SIZE }),
      left: ((index + 0.5) * WIDTH) / payloads.length - CODE_SIZE / 2,
      top: (HEIGHT - CODE_SIZE) / 2,
    })),
  );
  const lumaPlane = await sharp({
    create: { width: WIDTH, height: HEIGHT, channels: 3, background: 'gray' },
  })
    .composite(overlays)
    .extractChannel(0)
    .raw()
    .toBuffer();
  const chromaPlanes = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(filePath, [header, lumaPlane, chromaPlanes]);
}
