<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Shotline</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #dce5ec;
      }
      #root {
        display: flex;
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        box-shadow: 0 0 40px #07141d33;
      }
      /* A multiline input grows with its text on a phone. */
      textarea {
        field-sizing: content;
      }
      @media (prefers-color-scheme: dark) {
        html,
        body {
          background: #030a0f;
        }
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
