// Polls in place of reloading, so that a dropped connection does not leave the payer on a browser error.
(function () {
  var pollIntervalMs = 2000;
  var requestTimeoutMs = 15000;
  var paymentId = document.querySelector('[data-payment-id]').getAttribute('data-payment-id');

  function pollPayment() {
    var request = new XMLHttpRequest();
    request.open('GET', '/payments/' + paymentId);
    request.timeout = requestTimeoutMs;
    request.onloadend = function () {
      if (request.status === 200 && JSON.parse(request.responseText).status !== 'pending') {
        location.replace('/p/' + paymentId + '/return');
      } else {
        setTimeout(pollPayment, pollIntervalMs);
      }
    };
    request.send();
  }

  setTimeout(pollPayment, pollIntervalMs);
})();
