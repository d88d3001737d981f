<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <link rel="icon" href="data:," />
    <title>Spalla preview</title>
    <link rel="stylesheet" href="/panel.css" />
    <script defer src="/panel.js"></script>
    <style>
      body {
        margin: 0;
        background: #dcd8d0;
        color: #1b2422;
        font: 14px 'Inter Variable';
      }
      #root {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        align-items: flex-start;
        gap: 32px;
        padding: 24px;
      }
      iframe {
        border: 10px solid #101614;
        border-radius: 52px;
        box-shadow: 0 24px 60px #10161440;
      }
      section {
        width: 300px;
        padding: 4px 20px 20px;
        border-radius: 20px;
        background: white;
      }
      label,
      li {
        display: flex;
        justify-content: space-between;
        align-items: center;
        gap: 12px;
        min-height: 32px;
      }
      ul {
        padding: 0;
      }
      button,
      select {
        font: inherit;
        padding: 4px 8px;
      }
      li button {
        font-family: monospace;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
