// Renews the idempotency key of the checkoutFormState partial, because Back restores one that is used.
(function () {
  function createUuid() {
    return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, function () {
      return (crypto.getRandomValues(new Uint8Array(1))[0] % 16).toString(16);
    });
  }

  window.addEventListener('pageshow', function (event) {
    if (event.persisted) {
      document.querySelector('[name="idempotencyKey"]').value = createUuid();
    }
  });
})();
