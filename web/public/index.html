<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0D1A2B" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <title>Berlina</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f6f6f4;
      }
      #root {
        display: flex;
      }
      ::selection {
        background: #c6a15b66;
      }
      :focus-visible {
        outline: 2px solid #c6a15b;
        outline-offset: -2px;
      }
      /* An input shows its focus on the frame around it. */
      input:focus-visible {
        outline: none;
      }
      /* A covered screen keeps its size. Without one, its list would seem at its end and fetch page after page. */
      [role='main'] [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #08101b;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Berlina needs JavaScript. Berlina richiede JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
