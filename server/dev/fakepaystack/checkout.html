<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Test checkout</title>
  <link rel="icon" href="data:,">
  <style>
    * { box-sizing: border-box; margin: 0; }
    body { padding: 20px 16px; background: #f2f5f7; color: #10263b; font: 15px/1.4 Inter, system-ui, sans-serif; }
    main { max-width: 400px; margin: 0 auto; padding: 20px; border-radius: 12px; background: #fff; box-shadow: 0 2px 14px #10263b1a; }
    header { display: flex; gap: 16px; align-items: center; justify-content: space-between; padding-bottom: 16px; border-bottom: 1px solid #e3e8ec; }
    header div { min-width: 0; text-align: right; }
    header p { overflow: hidden; color: #56687a; font-size: 13px; text-overflow: ellipsis; white-space: nowrap; }
    h1 { color: #0b7a4b; font-size: 21px; }
    .badge { flex: none; padding: 3px 8px; border-radius: 4px; background: #fff0d1; color: #7a4b00; font-size: 12px; font-weight: 700; }
    .card { margin: 20px 0; padding: 18px; border-radius: 12px; background: linear-gradient(135deg, #10263b, #24527a); color: #fff; }
    .card small { display: flex; justify-content: space-between; font-size: 12px; letter-spacing: 0.06em; }
    .card p { margin: 28px 0 14px; font: 600 17px ui-monospace, monospace; }
    [role='alert'], [role='status'] { margin: 16px 0; padding: 12px; border-radius: 8px; background: #e6f5ee; color: #0b5c39; }
    [role='alert'] { background: #fdeaea; color: #a11d1d; }
    form { display: grid; gap: 10px; }
    button { min-height: 48px; border: 1px solid #c4ced6; border-radius: 8px; background: #fff; color: inherit; font: inherit; font-weight: 600; cursor: pointer; }
    button:active { opacity: 0.7; }
    button[value='success'] { border: 0; background: #0b7a4b; color: #fff; }
    button[value='cancel'] { border: 0; color: #56687a; }
    footer { max-width: 320px; margin: 16px auto 0; color: #56687a; font-size: 13px; text-align: center; }
  </style>
</head>
<body>
  <main>
    <header>
      <span class="badge">TEST</span>
      <div><p>{{or .Label .Email}}</p><h1>{{formatNaira .AmountKobo}}</h1></div>
    </header>
    {{- if .ExitURL}}
    <p role="status">Returning to Ariya…</p>
    <script>parent.postMessage({navigationUrl: {{.ExitURL}}}, '*');</script>
    {{- else if .PaidAt}}
    <p role="status">This payment is already complete.</p>
    <form method="post"><button name="outcome" value="success">Return to Ariya</button></form>
    {{- else}}
    <div class="card">
      <small>TEST CARD</small>
      <p>4084 0840 8408 4081</p>
      <small><span>EXPIRES 12/30</span><span>CVV 408</span></small>
    </div>
    {{- if eq .Status "failed"}}<p role="alert">Declined: {{.GatewayResponse}}. Try again or cancel.</p>{{end}}
    {{- if eq .Status "ongoing"}}<p role="status">Waiting for your bank transfer.</p>{{end}}
    <form method="post">
      <button name="outcome" value="success">Pay {{formatNaira .AmountKobo}}</button>
      <button name="outcome" value="transfer">Send a delayed transfer</button>
      <button name="outcome" value="wrong-amount">Transfer the wrong amount</button>
      <button name="outcome" value="decline">Decline the card</button>
      <button name="outcome" value="cancel">Cancel payment</button>
    </form>
    {{- end}}
  </main>
  <footer>This page stands in for Paystack. No money moves. A delayed transfer arrives after 15 seconds.</footer>
</body>
</html>
