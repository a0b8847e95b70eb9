/* The font size is the note's width. */
.note { display: block; flex: none; width: 1em; height: 1.8333em; padding: 0; border: 0; border-radius: 7.5% / 4%; background-position: center; background-size: cover; box-shadow: 0 4px 14px rgba(0, 0, 0, 0.27); }
.note-200 { background-color: #8fe3cf; background-image: url('/static/note-200.svg'); color: #06443c; }
.note-500 { background-color: #ffa563; background-image: url('/static/note-500.svg'); color: #4f1a00; }
.note-1000 { background-color: #ffb3cf; background-image: url('/static/note-1000.svg'); color: #64102f; }
.note-5000 { background-color: #ffd166; background-image: url('/static/note-5000.svg'); color: #472c00; }
body.calm .note { visibility: hidden; }
body.calm .note-fan { display: none; }
