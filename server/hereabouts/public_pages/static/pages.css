@font-face { font-family: Figtree; font-weight: 500; font-display: swap; src: url(Figtree-Medium.ttf); }
@font-face { font-family: Figtree; font-weight: 700; font-display: swap; src: url(Figtree-Bold.ttf); }
@font-face { font-family: Figtree; font-weight: 800; font-display: swap; src: url(Figtree-ExtraBold.ttf); }

/* The colors of the app's src/theme.js. */
:root {
  color-scheme: light dark;
  --header: #222f52;
  --header-text: #ffffff;
  --header-text-secondary: #c5cee6;
  --primary: #222f52;
  --on-primary: #ffffff;
  --background: #f4f6fa;
  --surface: #ffffff;
  --surface-variant: #ebeff7;
  --border: #e1e6f0;
  --text: #17203a;
  --text-secondary: #5a6785;
  --accent-text: #7a5000;
  --accent-background: #fff3d1;
  --live-background: #d92b45;
  --danger-text: #b81e36;
  --danger-background: #ffe6ea;
}

@media (prefers-color-scheme: dark) {
  :root {
    --header: #1c2749;
    --primary: #ffc83d;
    --on-primary: #17203a;
    --background: #0d1325;
    --surface: #18213d;
    --surface-variant: #242f52;
    --border: #2b375c;
    --text: #f2f5fc;
    --text-secondary: #a5b1ce;
    --accent-text: #ffd670;
    --accent-background: #3a3115;
    --danger-text: #ff93a3;
    --danger-background: #41192a;
  }
}

* { box-sizing: border-box; }
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 500 1rem/1.45 Figtree, system-ui, sans-serif;
  overflow-wrap: anywhere;
}
h1, h2, p { margin: 0; }
h1 { font-size: 1.6rem; font-weight: 800; line-height: 1.2; }
h2 { font-size: 1.1rem; font-weight: 700; }
a { color: inherit; }

header {
  padding: 12px 16px 88px;
  border-radius: 0 0 32px 32px;
  background: var(--header) url(header-pattern.webp) top / 390px;
  color: var(--header-text);
}
header > *, main, footer { max-width: 600px; margin-inline: auto; }
.brand { display: flex; align-items: center; gap: 8px; min-height: 48px; font-size: 1.3rem; font-weight: 800; text-decoration: none; }
.hero { display: grid; justify-items: center; gap: 8px; padding-block: 16px 8px; text-align: center; }
.hero p { color: var(--header-text-secondary); }

main { display: grid; gap: 16px; width: calc(100% - 32px); margin-top: -72px; }
footer { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 4px; padding: 16px 16px 32px; color: var(--text-secondary); font-size: 0.85rem; }
footer a { padding: 13px 8px; }

.card { display: grid; gap: 16px; padding: 16px; overflow: hidden; border-radius: 20px; background: var(--surface); box-shadow: 0 4px 16px rgb(23 32 58 / 8%); }
.centered { justify-items: center; padding-block: 32px; text-align: center; }
.cover { width: calc(100% + 32px); margin: -16px -16px 0; aspect-ratio: 4 / 3; max-height: 360px; object-fit: cover; object-position: 50% 25%; }
.inactive { filter: grayscale(1); }
.secondary { color: var(--text-secondary); }
.user-text { white-space: pre-line; }

.badges { display: flex; flex-wrap: wrap; gap: 8px; }
.badge { padding: 5px 12px; border-radius: 16px; background: var(--surface-variant); font-size: 0.8rem; font-weight: 700; }
.badge.live { background: var(--live-background); color: var(--header-text); }
.notice { padding: 12px 16px; border-radius: 14px; background: var(--surface-variant); }
.danger { background: var(--danger-background); color: var(--danger-text); }
.accent { background: var(--accent-background); color: var(--accent-text); }

.row { display: flex; align-items: center; gap: 12px; text-decoration: none; }
.row > :first-child { flex: none; }
.row strong, .row span { display: block; }
.divided { padding-top: 16px; border-top: 1px solid var(--border); }
.tile { display: grid; place-content: center; width: 48px; height: 48px; border-radius: 14px; background: var(--surface-variant); font-weight: 800; line-height: 1.1; text-align: center; }
.tile small { color: var(--danger-text); font-size: 0.7rem; text-transform: uppercase; }
.thumbnail { width: 80px; height: 80px; border-radius: 14px; object-fit: cover; }
.avatar { display: grid; place-content: center; width: 3em; height: 3em; border-radius: 50%; background: var(--accent-background); color: var(--accent-text); font-weight: 800; object-fit: cover; }
.hero .avatar { font-size: 1.9rem; }
.statistics { display: flex; justify-content: space-around; text-align: center; }
.statistics strong { display: block; font-size: 1.4rem; font-weight: 800; }

.actions { display: flex; flex-wrap: wrap; gap: 8px; width: 100%; }
.button { display: grid; flex: 1 1 200px; place-content: center; min-height: 52px; padding: 8px 16px; border-radius: 16px; background: var(--surface-variant); font-weight: 700; text-align: center; text-decoration: none; }
.button.primary { background: var(--primary); color: var(--on-primary); }
.button:active, a.row:active { opacity: 0.7; }

.document { gap: 12px; padding: 24px 20px; }
.document h2 { margin-top: 12px; }
.document :is(ul, ol) { display: grid; gap: 8px; margin: 0; padding-left: 22px; }
