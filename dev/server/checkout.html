<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Test checkout</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <style>
      body {
        display: grid;
        place-items: center;
        min-height: 100vh;
        margin: 0;
        background: #10233f;
        color: light-dark(#0f1923, #f5f7fb);
        font:
          15px/1.45 system-ui,
          sans-serif;
      }
      main {
        box-sizing: border-box;
        width: min(400px, 100vw - 32px);
        padding: 32px 24px 16px;
        border-radius: 24px;
        background: light-dark(#fff, #151f2c);
        text-align: center;
      }
      h1 {
        margin: 12px 0 4px;
        font-size: 22px;
      }
      p {
        margin: 0 0 24px;
        color: light-dark(#526071, #aab7c8);
      }
      form {
        display: grid;
        gap: 8px;
      }
      button,
      a {
        display: grid;
        place-items: center;
        min-height: 48px;
        border-radius: 12px;
        color: light-dark(#1f4fbf, #9dbbff);
        font: inherit;
        font-weight: 700;
        cursor: pointer;
      }
      button {
        border: 1px solid #8591a3;
        background: none;
      }
      button[value='active'] {
        border: 0;
        background: light-dark(#1f4fbf, #2f62db);
        color: #fff;
      }
    </style>
  </head>
  <body>
    <main>
      <img src="/favicon.svg" alt="" width="56" height="56" />
      <h1>Test checkout</h1>
      <p>
        No card is needed and nothing is charged. Each button sends Putlog a signed event, as a
        payment provider does.
      </p>
      <form method="post" enctype="text/plain">
        <button name="state" value="active">Pay and subscribe</button>
        <button name="state" value="past_due">Fail the payment</button>
        <button name="state" value="expired">End the subscription</button>
        <a href="/billing">Back to Putlog</a>
      </form>
    </main>
  </body>
</html>
