// Writes a board into the elements of templates/big-screen.html. It adds no element. Sizes are in design pixels.
window.bigScreenView = (() => {
  const {formatNaira, setFontSize, setLine, setParagraph, setTotal, fitContent} =
    window.bigScreenText;

  const maxHeights = {title: 104, roundTitle: 78, fundTitle: 64, feedName: 72, accountName: 56};
  /** Longer texts need the width of the notes that decorate the card. */
  const maxDecoratedLengths = {headline: 22, amount: 8};
  const cardPadding = 24;
  /** The amount shrinks first, and the message last. */
  const cardLayouts = [
    {headline: 48, amount: 104, message: 40},
    {headline: 44, amount: 104, message: 32},
    {headline: 44, amount: 80, message: 32},
    {headline: 36, amount: 64, message: 32},
    {headline: 32, amount: 48, message: 32},
    ...[30, 28, 26, 24, 22, 20, 16].map(size => ({
      headline: size + 2,
      amount: size + 16,
      message: size,
    })),
  ];
  /** An inline amount follows the last line of its name, which can then use the whole width. */
  const leaderboardLayouts = [
    ...[32, 30].map(size => ({size, isInline: false})),
    ...[32, 30, 28, 26, 24, 22, 20, 16, 14].map(size => ({size, isInline: true})),
  ];
  const wordsByStyle = {
    festive: {
      scan: 'Scan to spray',
      verb: 'sprayed',
      noun: 'spray',
      round: 'Now dancing',
      leaderboard: 'Top sprayers',
      open: 'The floor is yours',
      closed: 'The floor is closed',
    },
    calm: {
      scan: 'Scan to give',
      verb: 'gave',
      noun: 'gift',
      round: 'Now giving',
      leaderboard: 'Top givers',
      open: 'Be the first to give',
      closed: 'No gifts so far',
    },
  };

  const reducedMotion = matchMedia('(prefers-reduced-motion: reduce)');
  const getElement = id => document.getElementById(id);

  function formatCount(count, noun) {
    return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
  }

  /** Gifts are called sprays only while all of them are. */
  function formatGiftCount(count, {giftCount, sprayCount, settings}) {
    return formatCount(
      count,
      sprayCount === giftCount ? wordsByStyle[settings.giftStyle].noun : 'gift',
    );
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

  function arrangePanels({settings, fund, round}) {
    const {classList} = document.querySelector('.canvas');
    classList.add('fitted');
    classList.toggle('has-round', Boolean(round));
    classList.toggle('has-fund', Boolean(fund));
    classList.toggle('has-breakdown', Boolean(fund) && fund.receivedKobo !== undefined);
    classList.toggle('has-account', Boolean(settings.transferAccount));
    classList.toggle('no-leaderboard', settings.hideLeaderboard);
    document.body.classList.toggle('calm', settings.giftStyle === 'calm');
    getElement('open-panel').hidden = !settings.isGiftingOpen;
    getElement('closed-panel').hidden = settings.isGiftingOpen;
    getElement('first-gift-hint').hidden = !settings.isGiftingOpen;
    getElement('summary').hidden = Boolean(round || fund);
    getElement('round').hidden = !round;
    getElement('fund').hidden = !fund;
    getElement('account').hidden = !settings.transferAccount;
    getElement('leaderboard-panel').hidden = settings.hideLeaderboard;
  }

  function renderSettings({settings, fund}) {
    const words = wordsByStyle[settings.giftStyle];
    getElement('closed-reason').textContent = settings.restriction
      ? settings.restriction.reason
      : '';
    getElement('qr-heading').textContent = fund ? wordsByStyle.calm.scan : words.scan;
    getElement('round-kicker').textContent = words.round;
    getElement('leaderboard-heading').textContent = words.leaderboard;
    setParagraph(getElement('title'), settings.title, maxHeights.title);
    setLine(getElement('short-host'), new URL(settings.giftUrl).host);
    setLine(getElement('short-path'), `/s/${settings.publicSlug}${fund ? '/gifts' : ''}`);
  }

  function renderAccount({bankName, accountName, accountNumber, showsSenderName}) {
    getElement('bank-name').textContent = bankName;
    setParagraph(getElement('account-name'), accountName, maxHeights.accountName);
    getElement('account-number').textContent = accountNumber.replace(/^(\d{3})(\d{3})/, '$1 $2 ');
    getElement('account-notice').textContent = showsSenderName
      ? 'Your name appears on this screen'
      : 'Your name stays hidden';
  }

  function renderSummary(board) {
    const {giftCount, totalKobo, settings} = board;
    const count = formatGiftCount(giftCount, board);
    const caption = totalKobo === undefined ? 'Thank you for' : `${count} so far`;
    const emptyCaption =
      wordsByStyle[settings.giftStyle][settings.isGiftingOpen ? 'open' : 'closed'];
    getElement('total-caption').textContent = giftCount === 0 ? emptyCaption : caption;
    setTotal(getElement('total'), totalKobo, count);
  }

  function renderRound(board) {
    const {round} = board;
    setParagraph(getElement('round-title'), round.title, maxHeights.roundTitle);
    setTotal(getElement('round-total'), round.totalKobo, formatGiftCount(round.giftCount, board));
    setTotal(getElement('event-total'), board.totalKobo, formatGiftCount(board.giftCount, board));
  }

  function renderBreakdown({raisedKobo, directKobo, pledgedKobo, receivedKobo, goalKobo}) {
    setTotal(getElement('paid-amount'), raisedKobo);
    setTotal(getElement('direct-amount'), directKobo);
    setTotal(getElement('pledged-amount'), pledgedKobo);
    Object.assign(getElement('paid-bar'), {max: goalKobo, value: raisedKobo});
    Object.assign(getElement('pledged-bar'), {max: goalKobo, value: receivedKobo + pledgedKobo});
  }

  function renderFund(fund) {
    const {title, raisedKobo, receivedKobo = raisedKobo, goalKobo, percentage} = fund;
    setParagraph(getElement('fund-title'), title, maxHeights.fundTitle);
    setTotal(getElement('fund-total'), receivedKobo, `${percentage}%`);
    setLine(
      getElement('fund-goal'),
      goalKobo ? `${percentage}% of ${formatNaira(goalKobo)}` : 'of the goal',
    );
    getElement('fund-progress').value = goalKobo ? (receivedKobo * 100) / goalKobo : percentage;
    if (fund.receivedKobo !== undefined) {
      renderBreakdown(fund);
    }
  }

  function renderLatestGift(gift, otherCount, giftStyle) {
    const verbs = {
      spray: wordsByStyle[giftStyle].verb,
      contribution: 'gave',
      registry: 'bought a gift',
    };
    const headline = `${gift.displayName} ${verbs[gift.kind]}`;
    const amount = formatNaira(gift.amountKobo);
    const isCalm = giftStyle === 'calm';
    const isShort =
      headline.length <= maxDecoratedLengths.headline &&
      amount.length <= maxDecoratedLengths.amount;

    getElement('latest-heading').classList.toggle('has-notes', !isCalm && isShort && amount !== '');
    getElement('latest-caption').textContent = isCalm ? 'Latest gift' : '';
    getElement('other-gifts').textContent = otherCount
      ? `and ${formatCount(otherCount, 'more gift')}`
      : '';
    getElement('latest-name').textContent = headline;
    getElement('latest-message').textContent = gift.message && `“${gift.message}”`;
    fitContent(getElement('latest-content'), cardPadding, cardLayouts, sizes => {
      setFontSize(getElement('latest-content'), sizes.message);
      setFontSize(getElement('latest-name'), sizes.headline);
      setLine(getElement('latest-amount'), amount, sizes.amount);
    });
  }

  /** The card shows the gift of `highlight`, or else the newest. The feed shows the others. */
  function renderGifts({gifts, settings}, highlight) {
    const {gift: latestGift, otherCount} = highlight || {gift: gifts[0]};
    const feedGifts = gifts.filter(gift => gift.id !== latestGift.id);
    [...getElement('feed').children].forEach((row, index) => {
      const gift = feedGifts[index] || {displayName: ''};
      row.hidden = !gift.id;
      row.classList.toggle('anonymous', Boolean(gift.anonymous));
      row.querySelector('.amount').textContent = formatNaira(gift.amountKobo);
      setParagraph(row.querySelector('.name'), gift.displayName, maxHeights.feedName);
    });
    // The card is fitted last, because it takes the height that the feed leaves.
    getElement('first-gift-prompt').hidden = Boolean(latestGift);
    getElement('latest-gift').hidden = !latestGift;
    if (latestGift) {
      renderLatestGift(latestGift, otherCount, settings.giftStyle);
    }
  }

  function renderLeaderboard(entries = []) {
    const list = getElement('leaderboard');
    [...list.children].forEach((row, index) => {
      row.setAttribute('aria-hidden', !entries[index]);
      const {displayName = '', honorific = '', totalKobo} = entries[index] || {};
      row.querySelector('.honorific').textContent = honorific;
      row.querySelector('b').textContent = displayName.slice(honorific.length);
      row.querySelector('.amount').textContent = formatNaira(totalKobo);
    });
    fitContent(list, 0, leaderboardLayouts, ({size, isInline}) => {
      setFontSize(list, size);
      list.classList.toggle('inline', isInline);
    });
  }

  function renderBoard(board, highlight) {
    arrangePanels(board);
    renderSettings(board);
    renderSummary(board);
    if (board.round) {
      renderRound(board);
    }
    if (board.fund) {
      renderFund(board.fund);
    }
    if (board.settings.transferAccount) {
      renderAccount(board.settings.transferAccount);
    }
    renderGifts(board, highlight);
    renderLeaderboard(board.leaderboard);
  }

  function animateHighlight(giftStyle) {
    const card = getElement('latest-gift');
    if (reducedMotion.matches) {
      card.animate({opacity: [0, 1]}, 150);
    } else if (giftStyle === 'calm') {
      card.animate({opacity: [0, 1]}, 600);
    } else {
      const transform = ['scale(0.9)', 'scale(1.015)', 'scale(1)'];
      card.animate({transform}, {duration: 500, easing: 'ease-out'});
    }
  }

  return {renderBoard, renderQrCode, animateHighlight};
})();
