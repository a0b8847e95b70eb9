// Writes a board into the elements of templates/pages/big-screen.html. It adds no element.
window.bigScreenView = (() => {
  const countUpDurationMs = 600;
  const minTitleRatio = 0.5;
  /** Longer headlines and amounts would run into the notes that decorate the card. */
  const maxNarrowLengths = {headline: 14, amount: 7, message: 26};
  const giftVerbs = {spray: 'sprayed', contribution: 'gave', registry: 'bought a gift'};

  const reducedMotion = matchMedia('(prefers-reduced-motion: reduce)');
  const getElement = id => document.getElementById(id);
  let displayedKobo;
  let countUpFrame;

  function formatNaira(kobo) {
    if (kobo === undefined) {
      return '';
    }
    return `₦${(kobo / 100).toLocaleString('en', {minimumFractionDigits: kobo % 100 ? 2 : 0})}`;
  }

  function formatCount(count, noun) {
    return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
  }

  function getFontSize(element) {
    return parseFloat(getComputedStyle(element).fontSize);
  }

  /** Sets one line of text, and shrinks its font to the element's width, at most to `minRatio`. */
  function setFittedText(id, text, minRatio = 0) {
    const element = getElement(id);
    element.textContent = text;
    element.classList.add('fitted');
    element.style.fontSize = '';
    if (element.scrollWidth > element.clientWidth) {
      const ratio = Math.max((element.clientWidth / element.scrollWidth) * 0.98, minRatio);
      const fullSizeRem = getFontSize(element) / getFontSize(document.documentElement);
      element.style.fontSize = `${fullSizeRem * ratio}rem`;
    }
  }

  async function renderQrCode(giftUrl) {
    const container = getElement('qr-code');
    if (container.dataset.target === giftUrl) {
      return;
    }
    const response = await fetch(`${location.pathname}/qr-code`);
    if (!response.ok) {
      throw new Error(`QR code request returned status ${response.status}`);
    }
    container.innerHTML = await response.text();
    container.dataset.target = giftUrl;
  }

  function renderSettings({settings, fund}) {
    getElement('open-panel').hidden = !settings.isGiftingOpen;
    getElement('closed-panel').hidden = settings.isGiftingOpen;
    getElement('closed-reason').textContent = settings.restriction
      ? settings.restriction.reason
      : '';
    getElement('first-gift-hint').hidden = !settings.isGiftingOpen;
    getElement('leaderboard-panel').hidden = settings.hideLeaderboard;
    getElement('qr-heading').textContent = fund ? 'Scan to give' : 'Scan to spray';
    setFittedText('title', settings.title, minTitleRatio);
    setFittedText('short-host', new URL(settings.giftUrl).host);
    setFittedText('short-path', `/s/${settings.publicSlug}${fund ? '/gifts' : ''}`);
  }

  function countUpTotal(targetKobo) {
    const startKobo =
      reducedMotion.matches || displayedKobo === undefined ? targetKobo : displayedKobo;
    const startTime = performance.now();
    setFittedText('total', formatNaira(targetKobo));
    (function renderFrame() {
      const remainingRatio = Math.max(1 - (performance.now() - startTime) / countUpDurationMs, 0);
      const remainingNaira = Math.round(((targetKobo - startKobo) / 100) * remainingRatio ** 3);
      displayedKobo = targetKobo - remainingNaira * 100;
      getElement('total').textContent = formatNaira(displayedKobo);
      if (displayedKobo !== targetKobo) {
        countUpFrame = requestAnimationFrame(renderFrame);
      }
    })();
  }

  /** Shows `kobo`, or `textWithoutAmount` while amounts are hidden. */
  function renderTotal(caption, kobo, textWithoutAmount) {
    getElement('total-caption').textContent = caption;
    cancelAnimationFrame(countUpFrame);
    if (kobo === undefined) {
      setFittedText('total', textWithoutAmount);
    } else {
      countUpTotal(kobo);
    }
  }

  function renderSummary({fund, giftCount, totalKobo, settings}) {
    getElement('fund').hidden = !fund;
    if (fund) {
      renderTotal(fund.title, fund.raisedKobo, `${fund.percentage}%`);
      getElement('fund-progress').value = fund.percentage;
      getElement('fund-goal').textContent = fund.goalKobo
        ? `${fund.percentage}% of ${formatNaira(fund.goalKobo)}`
        : 'of the goal';
      return;
    }
    const sprayCount = formatCount(giftCount, 'spray');
    const caption = totalKobo === undefined ? 'Thank you for' : `${sprayCount} so far`;
    const emptyCaption = settings.isGiftingOpen ? 'The floor is yours' : 'The floor is closed';
    renderTotal(giftCount === 0 ? emptyCaption : caption, totalKobo, sprayCount);
  }

  function fillRow(row, name, kobo) {
    row.querySelector('.name').textContent = name || '';
    row.querySelector('.amount').textContent = formatNaira(kobo);
  }

  function renderLatestGift(gift, otherCount) {
    const card = getElement('latest-gift');
    const texts = {
      headline: `${gift.displayName} ${giftVerbs[gift.kind]}`,
      amount: formatNaira(gift.amountKobo),
      message: gift.message && `“${gift.message}”`,
    };
    const isWide = Object.keys(texts).some(key => texts[key].length > maxNarrowLengths[key]);
    card.classList.toggle('wide', isWide);
    card.classList.toggle('compact', texts.headline.length > 18 || texts.message.length > 28);
    getElement('latest-name').textContent = texts.headline;
    getElement('latest-message').textContent = texts.message;
    setFittedText('latest-amount', texts.amount);
    getElement('other-gifts').textContent = otherCount
      ? `and ${formatCount(otherCount, 'more gift')}`
      : '';
  }

  /** The card shows the gift of `highlight`, or else the newest. The feed shows the others. */
  function renderGifts(gifts, highlight) {
    const {gift: latestGift, otherCount} = highlight || {gift: gifts[0]};
    getElement('first-gift-prompt').hidden = Boolean(latestGift);
    getElement('latest-gift').hidden = !latestGift;
    if (latestGift) {
      renderLatestGift(latestGift, otherCount);
    }
    const feedGifts = gifts.filter(gift => gift.id !== latestGift.id);
    [...getElement('feed').children].forEach((row, index) => {
      const gift = feedGifts[index] || {};
      row.hidden = !gift.id;
      row.classList.toggle('anonymous', Boolean(gift.anonymous));
      fillRow(row, gift.displayName, gift.amountKobo);
    });
  }

  function renderLeaderboard(entries = []) {
    [...getElement('leaderboard').children].forEach((row, index) => {
      row.setAttribute('aria-hidden', !entries[index]);
      const {displayName, totalKobo} = entries[index] || {};
      fillRow(row, displayName, totalKobo);
    });
  }

  function renderBoard(board, highlight) {
    renderSettings(board);
    renderSummary(board);
    renderGifts(board.gifts, highlight);
    renderLeaderboard(board.leaderboard);
  }

  function animateHighlight() {
    const card = getElement('latest-gift');
    if (reducedMotion.matches) {
      card.animate({opacity: [0, 1]}, 150);
    } else {
      const transform = ['scale(0.9)', 'scale(1.015)', 'scale(1)'];
      card.animate({transform}, {duration: 500, easing: 'ease-out'});
    }
  }

  return {renderBoard, renderQrCode, animateHighlight};
})();
