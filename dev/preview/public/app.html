<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Spalla</title>
    <link rel="stylesheet" href="/app.css" />
    <script defer src="/app.js"></script>
    <style>
      :root {
        text-rendering: geometricPrecision;
        color-scheme: light dark;
        scrollbar-width: none;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      [dir='auto']:not([style*='monospace']),
      svg text {
        font-family: 'Inter Variable', sans-serif !important;
      }
      [dir='auto']:not([style*='letter-spacing']) {
        letter-spacing: -0.014em;
      }
      #status-bar {
        position: fixed;
        top: 16px;
        left: 36px;
        z-index: 1;
        font: 600 16px 'Inter Variable';
        color: white;
        mix-blend-mode: difference;
      }
      @media (max-height: 700px) {
        #status-bar {
          top: 3px;
          left: 20px;
          font-size: 12px;
        }
      }
    </style>
  </head>
  <body>
    <div id="status-bar" aria-hidden="true" inert>9:41</div>
    <main id="root"></main>
  </body>
</html>
