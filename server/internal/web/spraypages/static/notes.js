// Adds swiping to the notes page, whose buttons also work without this script.
const releaseDistance = 80;
const maxTapDistance = 8;
const animationDurationMs = 450;
const fadeDurationMs = 150;
const burstIntervalMs = 70;
const maxBurstSize = 16;
const batchIntervalMs = 200;
const retryDelayMs = 3000;
const requestTimeoutMs = 15000;

const form = document.getElementById('notes-form');
const swipeArea = document.getElementById('swipe-area');
const topNote = document.getElementById('top-note');
const noteCount = Number(form.dataset.noteCount);
const reducedMotionQuery = window.matchMedia('(prefers-reduced-motion: reduce)');

let thrownCount = Number(form.dataset.thrownCount);
let sentCount = thrownCount;
let isSending = false;
let dragOrigin = null;
let wasDragged = false;

function waitForDuration(durationMs) {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/** Resolves to whether the server has answered for `count`. */
function sendCount(count) {
  const request = fetch(form.dataset.url, {
    method: 'PUT',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({thrownCount: count}),
    keepalive: true,
  });
  const isAnswered = request.then(({status}) => status < 500 && status !== 429).catch(() => false);
  return Promise.race([isAnswered, waitForDuration(requestTimeoutMs)]);
}

/** Sends the running total, one request at a time, so swipes made meanwhile share the next one. */
async function sendThrows() {
  if (isSending) {
    return;
  }
  isSending = true;
  while (sentCount < thrownCount) {
    const count = thrownCount;
    const isSent = await sendCount(count);
    sentCount = isSent ? count : sentCount;
    await waitForDuration(isSent ? batchIntervalMs : retryDelayMs);
  }
  isSending = false;
}

function animateAnimation(start, delay) {
  const note = document.createElement('i');
  note.className = topNote.className.replace('while-throwing', 'flying');
  swipeArea.append(note);
  const endX = start.x * 2 + (Math.random() - 0.5) * swipeArea.clientWidth;
  const transform = [
    `translate(${start.x}px, ${start.y}px) rotate(${start.x / 10}deg) scale(1)`,
    `translate(${endX}px, -75vh) rotate(${endX / 2}deg) scale(0.25)`,
  ];
  const animation = reducedMotionQuery.matches
    ? note.animate({opacity: [1, 0]}, fadeDurationMs)
    : note.animate({transform}, {duration: animationDurationMs, delay, easing: 'ease-out'});
  animation.onfinish = () => note.remove();
}

function throwNotes(requestedCount, start = {x: 0, y: 0}) {
  const count = Math.min(requestedCount, noteCount - thrownCount);
  for (let index = 0; index < Math.min(count, maxBurstSize); index++) {
    animateAnimation(start, index * burstIntervalMs);
  }
  thrownCount += count;
  renderStack();
  sendThrows();
}

function renderStack() {
  const remainingCount = noteCount - thrownCount;
  document.getElementById('remaining-count').textContent = remainingCount;
  document.querySelector('main').classList.toggle('finished', remainingCount === 0);
  swipeArea.querySelectorAll('.fanned').forEach((note, index, notes) => {
    note.hidden = notes.length - index >= remainingCount;
  });
}

function measureDrag(event) {
  return {x: event.clientX - dragOrigin.x, y: event.clientY - dragOrigin.y};
}

function endDrag() {
  dragOrigin = null;
  topNote.style.transform = '';
}

topNote.addEventListener('pointerdown', event => {
  dragOrigin = {x: event.clientX, y: event.clientY};
  topNote.setPointerCapture(event.pointerId);
});
topNote.addEventListener('pointermove', event => {
  if (dragOrigin) {
    const {x, y} = measureDrag(event);
    topNote.style.transform = `translate(${x}px, ${y}px) rotate(${x / 10}deg)`;
  }
});
topNote.addEventListener('pointerup', event => {
  if (!dragOrigin) {
    return;
  }
  const offset = measureDrag(event);
  wasDragged = Math.hypot(offset.x, offset.y) > maxTapDistance;
  endDrag();
  if (-offset.y > releaseDistance) {
    throwNotes(1, offset);
  }
});
topNote.addEventListener('pointercancel', endDrag);
topNote.addEventListener('click', event => {
  // A mouse drag also ends in a click. The click of a key press has a detail of 0.
  if (!wasDragged || event.detail === 0) {
    throwNotes(1);
  }
});
document.getElementById('spray-all').addEventListener('click', () => throwNotes(noteCount));
form.addEventListener('submit', event => event.preventDefault());
window.addEventListener('pagehide', () => sentCount < thrownCount && sendCount(thrownCount));

document.getElementById('instruction').textContent = 'Swipe up to throw your notes.';
renderStack();
