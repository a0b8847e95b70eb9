// Polls in place of reloading, so that a dropped connection does not leave the payer on a browser error.
(function () {
  var options = document.querySelector('[data-payment-id]').dataset;
  var pollIntervalMs = options.intervalSeconds * 1000;
  var deadline = Date.now() + (Number(options.timeoutMs) || Infinity);
  var requestTimeoutMs = 15000;

  function isOutdated(payment) {
    return payment.status !== options.status || Date.now() >= deadline;
  }

  function pollPayment() {
    var request = new XMLHttpRequest();
    request.open('GET', '/payments/' + options.paymentId);
    request.timeout = requestTimeoutMs;
    request.onloadend = function () {
      if (request.status === 200 && isOutdated(JSON.parse(request.responseText))) {
        location.replace(options.refreshPath);
      } else {
        setTimeout(pollPayment, pollIntervalMs);
      }
    };
    request.send();
  }

  setTimeout(pollPayment, pollIntervalMs);
})();
