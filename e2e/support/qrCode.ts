import jsQR from 'jsqr';

/** Returns the content of the QR code in `png`. The browser of `page` decodes the pixels. */
export async function decodeQrCode(page, png) {
  const {pixels, width, height} = await page.evaluate(async encodedPng => {
    const bitmap = await createImageBitmap(
      new Blob([Uint8Array.from(atob(encodedPng), byte => byte.charCodeAt(0))]),
    );
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const image = context.getImageData(0, 0, bitmap.width, bitmap.height);
    return {pixels: image.data.join(), width: image.width, height: image.height};
  }, png.toString('base64'));
  return jsQR(Uint8ClampedArray.from(pixels.split(','), Number), width, height)?.data;
}
