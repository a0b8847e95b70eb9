const printButton = document.getElementById('print-button');
printButton.hidden = false;
printButton.addEventListener('click', () => window.print());
