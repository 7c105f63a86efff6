<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>تسجيل الصوت</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Taught;
        src: url(/font.ttf);
      }
      body {
        display: flex;
        flex-direction: column;
        gap: 12px;
        box-sizing: border-box;
        max-width: 1000px;
        min-height: 100vh;
        margin: auto;
        padding: 16px;
        background: var(--ground);
        color: var(--ink);
        accent-color: var(--primaryDeep);
        font:
          24px/1.6 Taught,
          serif;
        text-align: center;
      }
      header,
      main,
      nav {
        display: flex;
        flex-wrap: wrap;
        align-items: center;
        justify-content: center;
        gap: 8px 16px;
      }
      main {
        position: relative;
        flex: 1;
        column-gap: 64px;
        padding: 0 24px;
        border: 6px solid var(--line);
        border-radius: 24px;
        background: var(--surface);
      }
      [data-status='recording'] main {
        border-color: var(--lit);
      }
      [data-status='playing'] main {
        border-color: var(--right);
      }
      [data-status='failed'] p {
        color: var(--wrong);
      }
      h1,
      p {
        margin: 0;
      }
      h1 {
        font: min(22vh, 18vw) / 2.2 Taught;
      }
      h1.long {
        font-size: min(10vh, 9vw);
      }
      img {
        width: min(28vh, 40vw);
        padding: 12px;
        border-radius: 16px;
        background: var(--primaryPale);
      }
      progress {
        flex: 1;
        min-width: 0;
      }
      meter {
        width: 100%;
      }
      button,
      select {
        padding: 4px 16px;
        border: 0;
        border-radius: 16px;
        background: var(--primaryPale);
        color: var(--primaryDeep);
        font: inherit;
        cursor: pointer;
      }
      button[value='Space'] {
        background: var(--primaryDeep);
        color: var(--surface);
      }
      kbd,
      #detail {
        min-height: 1.6em;
        font: 14px/1.6 system-ui;
      }
      kbd {
        padding: 0 6px;
        border: 1px solid;
        border-radius: 6px;
      }
      #recorded {
        position: absolute;
        top: 4px;
        right: 16px;
        color: var(--right);
      }
    </style>
    <script defer src="/index.js"></script>
  </head>
  <body>
    <header>
      <select id="group" aria-label="القسم"></select
      ><progress id="progress" aria-labelledby="count"></progress><span id="count"></span>
    </header>
    <main>
      <span id="recorded" hidden>✓ مسجَّل</span><img id="picture" alt="" hidden />
      <h1 id="text"></h1>
    </main>
    <meter id="level" aria-label="قوة الصوت" max="0.7" high="0.6" optimum="0.3"></meter>
    <div role="status">
      <p id="status"></p>
      <p id="detail" dir="auto"></p>
    </div>
    <nav>
      <button value="ArrowRight">السابق <kbd>→</kbd></button>
      <button value="Space">سجّل <kbd>Space</kbd></button>
      <button value="KeyR">أعد التسجيل <kbd>R</kbd></button>
      <button value="KeyP">استمع <kbd>P</kbd></button>
      <button value="ArrowLeft">التالي <kbd>←</kbd></button>
    </nav>
  </body>
</html>
