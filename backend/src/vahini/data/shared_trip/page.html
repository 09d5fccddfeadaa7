<!doctype html>
<html lang="$locale">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>$pageTitle</title>
    <link rel="icon" href="trip-assets/logo.svg" />
    <link rel="stylesheet" href="trip-assets/page.css" />
    <link rel="stylesheet" href="trip-assets/sos.css" />
    <link rel="stylesheet" href="trip-assets/guest.css" />
    <script type="module" src="trip-assets/page.js"></script>
  </head>
  <body data-texts="$texts" data-token="$token">
    <header>
      <span class="brand"><img src="trip-assets/logo.svg" alt="" />Vahini</span>
      <span id="badge" class="badge" hidden></span>
    </header>

    <main id="message" class="message" aria-live="polite">
      <img src="trip-assets/logo.svg" alt="" />
      <h1 id="message-title">$loading</h1>
      <p id="message-text" class="secondary"></p>
      <noscript>$needsScript</noscript>
    </main>

    <main id="trip" class="trip" hidden>
      <div id="map-frame" class="map-frame">
        <svg id="map" role="img" aria-label="$map">
          <defs>
            <g id="vehicle-symbol">
              <rect class="vehicle-body" x="-10" y="-19" width="20" height="38" rx="7" />
              <rect class="vehicle-glass" x="-7.5" y="-10" width="15" height="24" rx="4" />
              <rect class="vehicle-roof" x="-7" y="-3" width="14" height="12" rx="2" />
            </g>
          </defs>
          <g id="map-layers"></g>
        </svg>
        <a
          id="map-credit"
          class="map-credit"
          href="https://www.openstreetmap.org/copyright"
          target="_blank"
          rel="noreferrer"
          hidden
          >$mapCredit</a
        >
        <span id="last-seen" class="last-seen" hidden></span>
      </div>

      <section class="sheet">
        <div id="guest-sos" class="panel sos-status" role="alert" hidden>
          <h2 id="guest-sos-title"></h2>
          <p id="guest-sos-text"></p>
          <p id="guest-sos-booker"></p>
        </div>
        <div id="check" class="panel check" role="alert" hidden>
          <h2 id="check-title"></h2>
          <p id="check-text" class="secondary"></p>
          <p id="check-error" class="error" hidden></p>
          <div id="okay-answers" class="answers">
            <button id="answer-okay" class="button primary">$answerOkay</button>
            <button id="answer-help" class="button danger-outline">$answerHelp</button>
          </div>
          <div id="pickup-answers" class="answers">
            <button id="answer-in-vehicle" class="button danger-outline">$answerInVehicle</button>
            <button id="answer-not-in-vehicle" class="button">$answerNotInVehicle</button>
          </div>
        </div>
        <div class="heading">
          <h1 id="title" aria-live="polite"></h1>
          <p id="subtitle" class="secondary" hidden></p>
        </div>
        <div id="code-card" class="panel code-card" hidden>
          <strong>$rideCode</strong>
          <p class="secondary">$rideCodeHint</p>
          <strong id="guest-code" class="code"></strong>
        </div>
        <div id="steps" class="steps" hidden>
          <h2>$whatToDo</h2>
          <ol>
            <li id="step-call-person"></li>
            <li id="step-call-emergency"></li>
            <li>$stepTell</li>
          </ol>
        </div>
        <div id="arrival" class="arrival">
          <strong id="duration" class="duration"></strong>
          <strong id="arrival-time"></strong>
          <span id="leg" class="secondary"></span>
          <span id="distance" class="secondary"></span>
          <progress id="progress" aria-label="$progress"></progress>
        </div>
        <p id="notice" class="notice" role="status" hidden></p>

        <dl id="positions" class="card stops">
          <div id="person-row" class="stop person">
            <dt id="person-name"></dt>
            <dd id="person-place"></dd>
            <dd id="person-coordinates" class="coordinates"></dd>
            <dd id="person-source" class="source"></dd>
          </div>
          <div id="position-row" class="stop position">
            <dt id="position-name"></dt>
            <dd id="position"></dd>
            <dd id="coordinates" class="coordinates"></dd>
          </div>
        </dl>

        <p id="no-driver" class="card people" hidden></p>
        <div id="vehicle" class="card vehicle">
          <strong id="people" class="people"></strong>
          <p id="model" class="secondary"></p>
          <span id="plate" class="plate"></span>
          <span id="verified" class="verified">$verified</span>
        </div>

        <dl id="stops" class="card stops">
          <div id="ride-status-row">
            <dt>$ride</dt>
            <dd id="ride-status"></dd>
          </div>
          <div class="stop pickup">
            <dt>$pickup</dt>
            <dd id="pickup"></dd>
          </div>
          <div class="stop drop">
            <dt>$drop</dt>
            <dd id="drop"></dd>
          </div>
        </dl>

        <a id="emergency" class="button emergency"></a>
        <a id="app-link" class="button">$openApp</a>
        <div id="guest-actions" class="guest-actions" hidden>
          <a id="guest-emergency" class="button danger-outline"></a>
          <button id="sos-button" class="button emergency">$sos</button>
        </div>
      </section>
    </main>

    <dialog id="sos-dialog" aria-labelledby="sos-dialog-title">
      <h2 id="sos-dialog-title">$sosDialogTitle</h2>
      <p id="sos-dialog-text" class="secondary"></p>
      <button id="sos-confirm" class="button emergency">$sendSos</button>
      <button id="sos-cancel" class="button">$cancel</button>
    </dialog>

    <nav class="languages" aria-label="$language">
      <a href="?t=$token&amp;language=en" lang="en">English</a>
      <a href="?t=$token&amp;language=hi" lang="hi">हिन्दी</a>
      <a href="?t=$token&amp;language=kn" lang="kn">ಕನ್ನಡ</a>
    </nav>
  </body>
</html>
