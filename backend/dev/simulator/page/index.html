<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Customer simulator · Crewline</title>
    <link rel="icon" href="logo.svg" />
    <link rel="stylesheet" href="styles/base.css" />
    <link rel="stylesheet" href="styles/chat.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <header>
      <img src="logo.svg" alt="" width="28" height="28" />
      <h1>Customer simulator</h1>
      <nav role="tablist"></nav>
    </header>
    <p id="error" role="alert" hidden></p>
    <main></main>
  </body>
</html>
