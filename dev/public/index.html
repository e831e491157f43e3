<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Moonwake</title>
    <style>
      /* A phone-sized column. The transform keeps sheets and toasts inside it. */
      html {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        background: #04060c;
        color-scheme: dark;
      }
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #0b0f19;
        transform: translateZ(0);
        text-rendering: geometricPrecision;
      }
      #root {
        display: flex;
        height: 100%;
        overflow: hidden;
      }
      input {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
