<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{.Layout.Heading}}</title>
  </head>
  <body style="margin:0;padding:24px 12px;background:#F8F4F0;font-family:Inter,Helvetica,Arial,sans-serif;color:#24150C">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px">
      <tr>
        <td align="center" style="padding:36px 24px;border-radius:24px 24px 0 0;border-bottom:6px solid #FF8A3C;background:{{.Layout.HeaderColor}};color:#FFFFFF">
          {{with .Layout.Kicker}}<p style="margin:0 0 8px;font-size:14px;font-weight:600;color:#FFF1DC">{{.}}</p>{{end}}
          <h1 style="margin:0;font:800 28px/36px Georgia,serif">{{.Layout.Heading}}</h1>
          {{with .Layout.Subheading}}<p style="margin:8px 0 0;font-size:14px;line-height:20px;white-space:pre-line">{{.}}</p>{{end}}
        </td>
      </tr>
      <tr>
        <td align="center" style="padding:28px 24px;border-radius:0 0 24px 24px;background:#FFFFFF">
          <p style="margin:0;font-size:16px;line-height:24px">{{range .Lines}}{{.}}<br>{{end}}</p>
          {{if .Layout.PassCode}}
          <img src="cid:pass.png" width="240" height="240" alt="Your QR pass" style="display:block;margin:16px auto 0">
          <p style="margin:0;font-size:14px;color:#6B5E55">Show this at the gate</p>
          {{end}}
          {{if .Layout.ButtonURL}}
          <a href="{{.Layout.ButtonURL}}" style="display:block;margin-top:24px;padding:15px;border-radius:16px;background:#FF8A3C;color:#24150C;font-size:16px;font-weight:600;text-decoration:none">{{.Layout.ButtonLabel}}</a>
          {{end}}
        </td>
      </tr>
      <tr>
        <td align="center" style="padding:20px;font-size:12px;color:#6B5E55"><b style="font:800 16px Georgia,serif;color:#24150C">Ariya</b><br>Every celebration starts here{{with .Layout.UnsubscribeURL}}<br><br><a href="{{.}}" style="color:#6B5E55">Unsubscribe from this host’s emails</a>{{end}}</td>
      </tr>
    </table>
  </body>
</html>
