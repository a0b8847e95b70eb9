{{define "styles"}}{{inlineStyle "note"}}{{inlineStyle "notes"}}{{end}}
{{define "bodyClass"}}themed{{end}}

{{define "content"}}{{with .Data}}
<main class="page {{if not .RemainingCount}}finished{{end}}">
  <header>
    <a class="receipt-link" href="/p/{{.PaymentID}}" aria-label="Receipt">{{inlineIcon "receipt-text"}}</a>
    <p class="chip success">{{inlineIcon "check"}} {{formatNaira .AmountKobo}} paid</p>
    <h1 class="display-large"><span class="while-throwing">Oya, spray!</span><span class="when-finished">You made it rain!</span></h1>
    {{template "boardStatus" .}}
    <p class="while-throwing" id="instruction">Tap a note to throw it.</p>
    <p class="when-finished">Thank you for celebrating.</p>
  </header>

  <form id="notes-form" method="post" data-url="/payments/{{.PaymentID}}/notes" data-note-count="{{.NoteCount}}" data-thrown-count="{{.ThrownCount}}">
    <div class="swipe-area" id="swipe-area">
      <svg class="halo" viewBox="-100 -100 200 200" aria-hidden="true">
        <circle class="halo-dots" r="97" pathLength="72"/><circle class="halo-line" r="90"/><circle class="halo-rays" r="77" pathLength="60"/>
      </svg>
      {{- range 4}}<i class="sparkle"></i>{{end}}
      {{- range 4}}<i class="note {{$.Data.NoteClass}} fanned while-throwing"></i>{{end}}
      <button class="note {{.NoteClass}} top-note while-throwing" id="top-note" name="thrownCount" value="{{.NextThrownCount}}" aria-label="Throw a note">
        <span class="amount">{{formatNaira .NoteKobo}}</span>
      </button>
      <div class="medallion when-finished">
        {{- range 2}}<i class="note note-200"></i><i class="note note-500"></i><i class="note note-1000"></i><i class="note note-5000"></i>{{end}}
        {{inlineIcon "check"}}
      </div>
    </div>
    <footer>
      <p role="status">
        <strong class="while-throwing"><span id="remaining-count">{{.RemainingCount}}</span> of {{.NoteCount}} notes left</strong>
        <strong class="when-finished">{{.NoteCount}} notes thrown</strong>
        <span class="secondary">{{if .IsNoteRounded}}About {{end}}{{formatNaira .NoteKobo}} each</span>
      </p>
      <button class="button while-throwing" id="spray-all" name="thrownCount" value="{{.NoteCount}}">{{inlineIcon "sparkles"}} Spray all</button>
      {{- with .PublicSlug}}<a class="button when-finished" href="/s/{{.}}">{{inlineIcon "sparkles"}} Spray again</a>{{end}}
    </footer>
  </form>
</main>
<script type="module" src="{{buildAssetURL "notes.js"}}"></script>
{{end}}{{end}}
