// Keeps the big screen connected to the board stream, awake and ready for full screen.
(() => {
  /** The server sends a heartbeat about every 10 s. */
  const silenceTimeoutMs = 30000;
  const reconnectDelayMs = 2000;
  const minHighlightDurationMs = 2400;
  const pointerIdleTimeoutMs = 5000;
  const notesPerHighlight = 6;
  /** The card and the three rows of the feed. */
  const maxGiftCount = 4;

  const {renderBoard, renderQrCode, animateHighlight} = window.bigScreenView;
  const {streamPath, themeColor, coverPattern} = document.querySelector('.canvas').dataset;
  const connectionStatus = document.getElementById('connection-status');

  let board;
  /** Each is `{gift, otherCount}`: the largest gift of a period, and the number of the others. */
  let highlight;
  let nextHighlight;
  let highlightTimer;
  let source;
  let silenceTimer;
  let reconnectTimer;

  function showNotes(notes) {
    if (board.settings.giftStyle !== 'calm') {
      window.bigScreenNotes.showNotes(notes);
    }
  }

  function showNextHighlight() {
    highlightTimer = undefined;
    if (!nextHighlight) {
      return;
    }
    [highlight, nextHighlight] = [nextHighlight, undefined];
    highlightTimer = setTimeout(showNextHighlight, minHighlightDurationMs);
    renderBoard(board, highlight);
    animateHighlight(board.settings.giftStyle);
    showNotes({count: notesPerHighlight});
  }

  /** Gifts that come while the card is taken are merged, so the screen never has a backlog. */
  function mergeIntoNextHighlight(gift) {
    if (!nextHighlight) {
      nextHighlight = {gift, otherCount: 0};
      return;
    }
    const largestGift = nextHighlight.gift.amountKobo > gift.amountKobo ? nextHighlight.gift : gift;
    nextHighlight = {gift: largestGift, otherCount: nextHighlight.otherCount + 1};
  }

  function applyUpdate(update) {
    board = {...board, ...update, gifts: [...update.gifts, ...board.gifts].slice(0, maxGiftCount)};
    renderBoard(board, highlight);
    [...update.gifts].reverse().forEach(mergeIntoNextHighlight);
    if (!highlightTimer) {
      showNextHighlight();
    }
  }

  function applySnapshot(snapshot) {
    const {settings} = snapshot;
    const hasOtherPattern = settings.giftStyle === 'calm' && settings.coverPattern !== coverPattern;
    // The server writes the colour and the pattern into the stylesheet.
    if (settings.themeColor !== themeColor || hasOtherPattern) {
      location.reload();
    }
    // A highlight may hold a gift that the host has just hidden.
    [board, highlight, nextHighlight] = [snapshot, undefined, undefined];
    connectionStatus.hidden = true;
    renderBoard(board);
    renderQrCode(board.settings.giftUrl).catch(scheduleReconnect);
  }

  function restartSilenceTimer() {
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(scheduleReconnect, silenceTimeoutMs);
  }

  function openStream() {
    source = new EventSource(streamPath);
    source.addEventListener('error', scheduleReconnect);
    source.addEventListener('heartbeat', restartSilenceTimer);
    source.addEventListener('snapshot', ({data}) => applySnapshot(JSON.parse(data)));
    source.addEventListener('update', ({data}) => applyUpdate(JSON.parse(data)));
    source.addEventListener('notes', ({data}) => showNotes(JSON.parse(data)));
    restartSilenceTimer();
  }

  /** EventSource gives up after an error status and cannot detect a dead connection, so this replaces its retries. */
  function scheduleReconnect() {
    source.close();
    clearTimeout(silenceTimer);
    clearTimeout(reconnectTimer);
    connectionStatus.hidden = false;
    reconnectTimer = setTimeout(openStream, reconnectDelayMs);
    reloadIfRevoked();
  }

  /** The server answers a replaced link with its error page. */
  async function reloadIfRevoked() {
    const response = await fetch(location.href, {method: 'HEAD'}).catch(() => undefined);
    if (response && response.status === 404) {
      location.reload();
    }
  }

  /** Browsers release the lock of a hidden tab, and may refuse it on a low battery. */
  function requestWakeLock() {
    if (navigator.wakeLock) {
      navigator.wakeLock.request('screen').catch(() => {});
    }
  }

  function setUpFullScreenButton() {
    const button = document.getElementById('full-screen');
    button.hidden = !document.fullscreenEnabled;
    button.addEventListener('click', () => document.documentElement.requestFullscreen());

    let idleTimer;
    function showPointer() {
      document.body.classList.remove('idle');
      clearTimeout(idleTimer);
      idleTimer = setTimeout(() => document.body.classList.add('idle'), pointerIdleTimeoutMs);
    }
    document.addEventListener('pointermove', showPointer);
    showPointer();
  }

  // Text is fitted by measuring it, and its width changes when a font arrives.
  document.fonts.addEventListener('loadingdone', () => board && renderBoard(board, highlight));
  document.addEventListener('visibilitychange', requestWakeLock);
  requestWakeLock();
  setUpFullScreenButton();
  openStream();
})();
