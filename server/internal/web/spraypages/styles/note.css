.note { display: block; flex: none; width: var(--note-width); height: calc(var(--note-width) * 11 / 6); padding: 0; border: 0; border-radius: 7.5% / 4%; background: var(--note-color) var(--note-image) center / cover; box-shadow: 0 4px 14px #00000045; }
.note-200 { --note-color: #8fe3cf; --note-image: url('/static/note-200.svg'); color: #06443c; }
.note-500 { --note-color: #ffa563; --note-image: url('/static/note-500.svg'); color: #4f1a00; }
.note-1000 { --note-color: #ffb3cf; --note-image: url('/static/note-1000.svg'); color: #64102f; }
.note-5000 { --note-color: #ffd166; --note-image: url('/static/note-5000.svg'); color: #472c00; }
