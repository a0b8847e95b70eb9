// The notes that fall across the big screen.
window.bigScreenNotes = (() => {
  const maxNoteCount = 16;
  const fallDurationMs = 2400;
  const staggerMs = 90;
  /** In rem, as in big-screen.css. */
  const layerWidth = 13.6;
  const layerHeight = 10.8;

  const layer = document.getElementById('falling-notes');
  const noteImages = [...document.getElementById('note-images').content.children];
  const reducedMotion = matchMedia('(prefers-reduced-motion: reduce)');

  function pickNumber(min, max) {
    return min + Math.random() * (max - min);
  }

  /** `noteKobo` is undefined while amounts are hidden, and the colour is then random. */
  function createNote(noteKobo) {
    const image =
      noteImages.find(({dataset}) => noteKobo >= Number(dataset.minKobo)) ||
      noteImages[Math.floor(pickNumber(0, noteImages.length))];
    const note = document.importNode(image);
    note.style.width = `${pickNumber(0.48, 0.9)}rem`;
    return note;
  }

  function buildKeyframes() {
    const x = pickNumber(1.2, layerWidth - 2);
    const angle = pickNumber(-60, 60);
    if (reducedMotion.matches) {
      const transform = `translate(${x}rem, 0.5rem) rotate(${angle}deg)`;
      return [0, 0.06, 0.94, 1].map(offset => ({offset, transform, opacity: offset % 1 ? 1 : 0}));
    }
    const endX = x + pickNumber(-1, 1);
    const endAngle = angle + pickNumber(-280, 280);
    return [
      {transform: `translate(${x}rem, -2rem) rotate(${angle}deg)`},
      {transform: `translate(${endX}rem, ${layerHeight + 0.4}rem) rotate(${endAngle}deg)`},
    ];
  }

  /** Notes beyond maxNoteCount are dropped, so the screen never falls behind. */
  function showNotes({count, noteKobo}) {
    const addedCount = Math.min(count, maxNoteCount - layer.childElementCount);
    for (let index = 0; index < addedCount; index++) {
      const note = layer.appendChild(createNote(noteKobo));
      const timing = {duration: fallDurationMs, delay: index * staggerMs, fill: 'backwards'};
      note.animate(buildKeyframes(), timing).onfinish = () => note.remove();
    }
  }

  return {showNotes};
})();
