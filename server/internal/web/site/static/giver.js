// Enhances the giverFields partial, which also works without this script.
const maxMessageLength = 140;

const nameInput = document.getElementById('display-name');
const anonymousSwitch = document.getElementById('anonymous');
const messageInput = document.getElementById('message');
const messageCounter = document.getElementById('message-counter');

function renderFields() {
  // The maxlength attribute counts UTF-16 units, and the server counts code points after NFC.
  const length = Array.from(messageInput.value.trim().normalize('NFC')).length;
  messageCounter.textContent = `${length}/${maxMessageLength}`;
  messageCounter.classList.toggle('exceeded', length > maxMessageLength);
  nameInput.readOnly = anonymousSwitch.checked;
}

messageInput.addEventListener('input', renderFields);
anonymousSwitch.addEventListener('change', renderFields);
renderFields();
