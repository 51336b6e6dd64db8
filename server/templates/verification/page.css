/* Colors, radii and text styles equal those of the app in src/theme/. */
@font-face { font-family: Poppins; font-weight: 500; font-display: swap; src: url(Poppins-Medium.ttf); }
@font-face { font-family: Poppins; font-weight: 600; font-display: swap; src: url(Poppins-SemiBold.ttf); }
@font-face { font-family: Nunito; font-weight: 400; font-display: swap; src: url(Nunito-Regular.ttf); }
@font-face { font-family: Nunito; font-weight: 600; font-display: swap; src: url(Nunito-SemiBold.ttf); }

:root {
  --display-font: Poppins, Nunito, system-ui, sans-serif;
  --primary: #006ec2;
  --ink: #040b11;
  --screen: #f1f2f3;
  --card: #fff;
  --border: #e3e3ed;
  --text: #2e2929;
  --text-secondary: #5e5e5e;
  --primary-text: #006ec2;
  --primary-tint: #e8f2fa;
  --success-text: #08753a;
  --success-tint: #e3f8ee;
  --warning-text: #7a4f00;
  --warning-tint: #fef5d6;
  --danger-text: #c50909;
  --danger-tint: #fdebeb;
}

@media (prefers-color-scheme: dark) {
  :root {
    --screen: #040b11;
    --card: #0d1b2a;
    --border: #35383f;
    --text: #ebebf0;
    --text-secondary: #a4a4ad;
    --primary-text: #579dff;
    --primary-tint: #112c4a;
    --success-text: #34d399;
    --success-tint: #0b2e26;
    --warning-text: #f5cd47;
    --warning-tint: #302a10;
    --danger-text: #f87171;
    --danger-tint: #35161a;
  }
}

* { box-sizing: border-box; margin: 0; }
[hidden], .symbols { display: none !important; }
:focus-visible, .button:has(:focus-visible) { outline: 3px solid var(--primary-text); outline-offset: 2px; }
a:active, summary:active, .button:active { opacity: 0.7; }

body {
  max-width: 50rem;
  margin: 0 auto;
  padding: 0 16px;
  background: var(--screen);
  color: var(--text);
  font: 0.9375rem/1.4 Nunito, system-ui, sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}
main { display: flex; flex-direction: column; gap: 12px; }
footer { padding: 24px 0 32px; font-size: 0.8125rem; text-align: center; }
h1 { font: 600 1.5rem/1.25 var(--display-font); }
h2, .wordmark { font: 600 1.0625rem/1.35 var(--display-font); }
h3 { font: 600 0.9375rem/1.35 var(--display-font); }
dt { color: var(--text-secondary); font: 500 0.75rem/1.6 var(--display-font); }
dd { font-weight: 600; }

.secondary { color: var(--text-secondary); }
.hash { color: var(--text-secondary); font: 0.75rem/1.5 ui-monospace, monospace; word-break: break-all; }
.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.info { --tone: var(--primary-text); --tint: var(--primary-tint); }
.success { --tone: var(--success-text); --tint: var(--success-tint); }
.warning { --tone: var(--warning-text); --tint: var(--warning-tint); }
.danger { --tone: var(--danger-text); --tint: var(--danger-tint); }

.masthead { display: flex; align-items: center; gap: 8px; min-height: 64px; }
.masthead .wordmark { flex: none; }
.masthead .secondary { margin-left: auto; font-size: 0.875rem; text-align: right; }

.card, .summary, .item { overflow: hidden; border-radius: 16px; background: var(--card); }
.card { display: flex; flex-direction: column; gap: 8px; padding: 16px; }

.notice {
  display: flex;
  gap: 12px;
  padding: 16px;
  border: 1px solid color-mix(in srgb, var(--tone) 30%, transparent);
  border-radius: 16px;
  background: var(--tint);
}
.notice > .icon { width: 2rem; height: 2rem; color: var(--tone); }
.notice h2 { margin-top: 4px; color: var(--tone); font-size: 1rem; }
.notice p { margin-top: 4px; font-size: 0.875rem; }

.hero { display: grid; gap: 4px; padding: 20px 16px; background: var(--primary); color: #fff; }
.hero p { font: 500 0.8125rem/1.4 var(--display-font); }
.pair { display: flex; gap: 8px; padding: 16px 16px 0; }
.pair figure { position: relative; flex: 1; }
.pair img { display: block; width: 100%; aspect-ratio: 3 / 2; border-radius: 8px; object-fit: cover; object-position: top; }
.pair figcaption {
  position: absolute;
  bottom: 4px;
  left: 4px;
  padding: 0 6px;
  border-radius: 4px;
  background: rgb(4 11 17 / 65%);
  color: #fff;
  font: 500 0.75rem/1.6 var(--display-font);
}
.facts { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; padding: 16px; }
.facts .wide, .facts .note { grid-column: 1 / -1; }
.facts .note { padding-top: 12px; border-top: 1px solid var(--border); }
.facts .note dd { font-weight: 400; white-space: pre-line; }

.badge {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 4px;
  padding: 3px 8px 3px 6px;
  border-radius: 4px;
  font: 500 0.75rem/1.5 var(--display-font);
}
.badge .icon { width: 0.875rem; height: 0.875rem; }
.badge.success { background: #34d399; color: var(--ink); }
.badge.danger { background: #d50a0a; color: #fff; }

.buttons { display: flex; flex-wrap: wrap; gap: 8px; margin-bottom: 4px; }
.button {
  position: relative;
  display: flex;
  flex: 1 1 auto;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 48px;
  padding: 4px 10px;
  border: 1px solid transparent;
  border-radius: 12px;
  font: 600 0.9375rem/1.3 var(--display-font);
  text-decoration: none;
  cursor: pointer;
}
.button.primary { background: var(--primary); color: #fff; }
.button.outline { border-color: var(--primary-text); color: var(--primary-text); }
.button input { position: absolute; width: 1px; height: 1px; opacity: 0; }
.result { display: flex; gap: 8px; padding: 12px; border-radius: 12px; background: var(--tint); color: var(--tone); font-weight: 600; }

.section-heading, .item .heading { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 4px 8px; }
.section-heading { margin-top: 12px; }
.items { display: grid; gap: 12px; }
.item { display: flex; flex-direction: column; }
.item.failed { outline: 2px solid var(--danger-text); }
.item h3 .secondary { margin-left: 4px; font: 400 0.875rem Nunito, system-ui, sans-serif; }
/* The stamp band is at the bottom edge, so an item's own image is never cropped. */
.picture { display: block; width: 100%; max-height: 70vh; aspect-ratio: auto 4 / 3; background: var(--ink); color: #fff; object-fit: contain; }
.placeholder { display: grid; place-items: center; background: var(--border); color: var(--text); }
.caption { display: flex; flex: 1; flex-direction: column; gap: 4px; padding: 12px 16px 0; font-size: 0.875rem; }
.caption > p:last-of-type { margin-bottom: 8px; }
.tools { position: relative; margin-top: auto; border-top: 1px solid var(--border); }
.tools summary, .tools a { font: 500 0.875rem/44px var(--display-font); cursor: pointer; }
.tools summary { width: fit-content; color: var(--text-secondary); }
.tools .hash { padding-bottom: 12px; }
.tools a { position: absolute; top: 0; right: 0; display: flex; align-items: center; gap: 4px; color: var(--primary-text); text-decoration: none; }

.guide { gap: 12px; font-size: 0.875rem; }
.guide .badge { display: flex; width: fit-content; margin-bottom: 4px; }

.message { align-items: center; padding: 48px 24px; text-align: center; }
.message h1 { font-size: 1.25rem; }
.message p { max-width: 26rem; }
.emblem { display: grid; place-items: center; width: 88px; height: 88px; margin-bottom: 8px; border-radius: 50%; background: var(--primary-tint); color: var(--primary-text); }
.emblem .icon { width: 44px; height: 44px; stroke-width: 1.6; }

@media (min-width: 40rem) {
  .items { grid-template-columns: 1fr 1fr; }
  .facts { grid-template-columns: repeat(4, 1fr); }
  .facts .wide { grid-column: span 3; }
}
