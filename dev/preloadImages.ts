/// <reference types="vite/types/importMeta.d.ts" />

const imageUrls = import.meta.glob<string>('../src/assets/**/*.{png,webp}', {
  eager: true,
  import: 'default',
});

/** A phone has the app's images in its bundle. The browser needs them in memory to show them offline. */
export function preloadImages() {
  for (const url of Object.values(imageUrls)) {
    const image = new Image();
    image.src = url;
    image.hidden = true;
    document.body.append(image);
  }
}
