// Keeps the MC's page current without moving it. The server renders all HTML; this script polls it,
// applies the marks that are not sent yet, and copies the differences into the page.
const pollIntervalMs = 2000;
const requestTimeoutMs = 10000;
/** The second tap of a double tap would mark a gift that the MC has not seen. */
const doubleTapIntervalMs = 400;
const storageKey = 'pendingMarks';

const main = document.querySelector('main');
const sheet = main.querySelector('.sheet');
const unreadList = main.querySelector('#unread-gifts');
const roundError = main.querySelector('#round-error');

/** Each is `{giftIds, isRead}`. They are sent in order, and can be repeated. */
const pendingMarks = JSON.parse(sessionStorage.getItem(storageKey)) || [];
/** The server's last HTML with `pendingMarks` applied. It is not part of the page. */
let content = main.cloneNode(true);
let entityTag = '';
let pollTimer;
let isSyncing = false;

function listGifts(root, listName) {
  return Array.from(root.querySelector(`#${listName}-gifts`).children);
}

function findGift(root, giftId) {
  return root.querySelector(`[data-gift-id="${giftId}"]`);
}

function joinIds(gifts) {
  return gifts.map(gift => gift.dataset.giftId).join(',');
}

function addToCount(listName, difference) {
  const count = content.querySelector(`#${listName}-count`);
  count.textContent = Number(count.textContent) + difference;
}

/** Does to `content` what the server does with the same request. */
function applyMarks({giftIds, isRead}) {
  const [sourceName, targetName] = isRead ? ['unread', 'read'] : ['read', 'unread'];
  const gifts = listGifts(content, sourceName).filter(gift =>
    giftIds.includes(gift.dataset.giftId),
  );
  for (const gift of gifts) {
    gift.dataset.batchId = giftIds[0];
    content.querySelector(`#${targetName}-gifts`).prepend(gift);
  }
  addToCount(sourceName, -gifts.length);
  addToCount(targetName, gifts.length);
}

/** Makes `target` equal to `source`. It replaces only the nodes that differ, so a button survives a tap. */
function copyNode(target, source) {
  const hasSameShape =
    target.cloneNode().isEqualNode(source.cloneNode()) &&
    target.childNodes.length === source.childNodes.length;
  if (hasSameShape) {
    Array.from(target.childNodes).forEach((child, index) =>
      copyNode(child, source.childNodes[index]),
    );
  } else {
    target.replaceWith(source.cloneNode(true));
  }
}

/** Updates a listed gift that may have been hidden, refunded or read on another phone. It keeps its height. */
function updateUnreadGift(gift) {
  const source = findGift(content, gift.dataset.giftId);
  const isStale = !source || source.parentNode.id !== unreadList.id;
  const {top, height} = gift.getBoundingClientRect();
  if (isStale && top > window.innerHeight) {
    gift.remove();
    return;
  }
  gift.classList.toggle('is-stale', isStale);
  if (source && source.textContent === gift.textContent) {
    return;
  }
  gift.style.minHeight = `${height}px`;
  if (source) {
    copyNode(gift.querySelector('.gift-text'), source.querySelector('.gift-text'));
  } else {
    gift.querySelector('.gift-text').textContent = 'This gift no longer needs reading out.';
  }
}

/** A new gift goes last, even when it is older than a listed one. The next tap sorts the list. */
function renderUnreadGifts() {
  listGifts(main, 'unread').forEach(updateUnreadGift);
  const gifts = listGifts(content, 'unread');
  for (const gift of gifts) {
    if (!findGift(unreadList, gift.dataset.giftId)) {
      unreadList.append(gift.cloneNode(true));
    }
  }
  const form = main.querySelector('#mark-listed');
  form.elements.giftIds.value = joinIds(gifts);
  form.hidden = gifts.length < 2;
  // The list can be empty while more gifts wait on the server.
  main.querySelector('.unread-view .state').hidden = !content.querySelector('#more-unread').hidden;
}

function renderUndo() {
  const gifts = listGifts(content, 'read');
  const form = main.querySelector('#undo');
  form.elements.giftIds.value = joinIds(
    gifts.filter(gift => gift.dataset.batchId === gifts[0].dataset.batchId),
  );
  form.querySelector('button').disabled = gifts.length === 0;
}

function renderPage() {
  for (const source of content.querySelectorAll('[data-is-live]')) {
    copyNode(document.getElementById(source.id), source);
  }
  renderUnreadGifts();
  renderUndo();
}

/** Sorts the unread gifts and drops the stale ones. A poll must not call it, because it moves the page. */
function resetLayout() {
  unreadList.textContent = '';
  renderPage();
  window.scrollTo(0, 0);
}

/** Returns `{status, headers, body}`. The timeout also covers the body. */
async function sendRequest(url, options) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), requestTimeoutMs);
  try {
    const response = await fetch(url, {...options, signal: controller.signal});
    return {status: response.status, headers: response.headers, body: await response.text()};
  } finally {
    clearTimeout(timer);
  }
}

function postForm(url, fields) {
  const headers = {'X-Requested-With': 'XMLHttpRequest'};
  return sendRequest(url, {method: 'POST', headers, body: new URLSearchParams(fields)});
}

function storePendingMarks() {
  sessionStorage.setItem(storageKey, JSON.stringify(pendingMarks));
}

/** Returns false after a refusal, which keeps the remaining marks for the next attempt. */
async function sendPendingMarks() {
  while (pendingMarks.length > 0) {
    const {status} = await postForm(`${location.pathname}/marks`, pendingMarks[0]);
    if (status !== 204) {
      return false;
    }
    pendingMarks.shift();
    storePendingMarks();
    // `content` has local changes, so the tag no longer describes it.
    entityTag = '';
  }
  return true;
}

async function loadContent() {
  const {status, headers, body} = await sendRequest(`${location.pathname}/content`, {
    headers: {'If-None-Match': entityTag},
  });
  if (status === 304) {
    return;
  }
  if (status === 404) {
    // The link is revoked. The server's error page says so.
    main.hidden = true;
    location.reload();
    return;
  }
  const loaded = new DOMParser().parseFromString(body, 'text/html');
  // A captive portal also answers with status 200.
  if (!loaded.getElementById(unreadList.id)) {
    throw new Error(`Response with status ${status} has no gift list`);
  }
  [content, entityTag] = [loaded, headers.get('ETag')];
  pendingMarks.forEach(applyMarks);
  renderPage();
}

/** Runs one request at a time, so a response cannot predate a mark that has left `pendingMarks`. */
async function syncWithServer() {
  if (isSyncing) {
    return;
  }
  isSyncing = true;
  clearTimeout(pollTimer);
  let isSynced;
  try {
    isSynced = await sendPendingMarks();
    await loadContent();
  } catch (_error) {
    isSynced = false;
  }
  isSyncing = false;
  main.querySelector('#connection-status').hidden = isSynced;
  if (!document.hidden || pendingMarks.length > 0) {
    pollTimer = setTimeout(
      syncWithServer,
      isSynced && pendingMarks.length > 0 ? 0 : pollIntervalMs,
    );
  }
}

function submitMarks({giftIds, isRead}) {
  const marks = {giftIds: giftIds.value.split(','), isRead: isRead.value === 'true'};
  pendingMarks.push(marks);
  storePendingMarks();
  applyMarks(marks);
  resetLayout();
  if (marks.isRead && unreadList.firstChild) {
    unreadList.querySelector('button').focus({preventScroll: true});
  }
  unreadList.classList.add('ignores-taps');
  setTimeout(() => unreadList.classList.remove('ignores-taps'), doubleTapIntervalMs);
  syncWithServer();
}

/** A switch is never queued: sent late, it would count gifts for the wrong round. */
async function submitRound(form) {
  roundError.textContent = '';
  sheet.setAttribute('aria-busy', 'true');
  try {
    const {status, body} = await postForm(form.action, {});
    if (status === 204) {
      showView('unread');
    } else {
      roundError.textContent = JSON.parse(body).message;
    }
  } catch (_error) {
    roundError.textContent = 'We couldn’t confirm the switch. Check your connection and try again.';
  }
  sheet.setAttribute('aria-busy', 'false');
  syncWithServer();
}

function showView(viewName) {
  main.dataset.view = viewName;
  roundError.textContent = '';
  const tabName = viewName === 'read' ? 'read' : 'unread';
  for (const tab of main.querySelectorAll('.tabs a')) {
    tab.setAttribute('aria-current', tab.dataset.showView === tabName);
  }
  if (viewName === 'rounds') {
    sheet.focus();
  } else {
    resetLayout();
  }
}

/** Browsers release the wake lock of a hidden tab, and may refuse it on a low battery. */
function requestWakeLock() {
  if (navigator.wakeLock) {
    navigator.wakeLock.request('screen').catch(() => {});
  }
}

main.addEventListener('submit', event => {
  event.preventDefault();
  if (sheet.contains(event.target)) {
    submitRound(event.target);
  } else {
    submitMarks(event.target.elements);
  }
});
main.addEventListener('click', event => {
  const link = event.target.closest('[data-show-view]');
  if (link) {
    event.preventDefault();
    showView(link.dataset.showView);
  }
});
sheet.addEventListener('keydown', event => event.key === 'Escape' && showView('unread'));
// Safari grants the first wake lock only after a tap.
main.addEventListener('click', requestWakeLock, {once: true});
document.addEventListener('visibilitychange', requestWakeLock);
document.addEventListener('visibilitychange', syncWithServer);
window.addEventListener('online', syncWithServer);

if (pendingMarks.length > 0) {
  pendingMarks.forEach(applyMarks);
  resetLayout();
}
main.querySelector('#check-again').hidden = true;
requestWakeLock();
syncWithServer();
