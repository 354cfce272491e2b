import { darkPalette, lightPalette, type Palette } from '@berlina/domain/core/palette';

function variables(palette: Palette): string {
  return Object.entries(palette)
    .map(([name, colour]) => `--${name}: ${colour};`)
    .join(' ');
}

export const stylesheet = `
@font-face { font-family: Outfit; font-weight: 400; font-display: swap; src: url(/pages/outfit-400.ttf); }
@font-face { font-family: Outfit; font-weight: 500; font-display: swap; src: url(/pages/outfit-500.ttf); }
:root { color-scheme: light dark; ${variables(lightPalette)} }
@media (prefers-color-scheme: dark) { :root { ${variables(darkPalette)} } }
* { box-sizing: border-box; }
body { margin: 0; padding: 16px; background: var(--background); color: var(--ink); font: 16px/22px Outfit, system-ui, sans-serif; }
main { max-width: 600px; margin: 0 auto; overflow-wrap: anywhere; }
@media (min-width: 900px) { body { display: grid; min-height: 100vh; padding: 48px; } main { width: 100%; margin: auto; } }
main, form { display: grid; gap: 12px; grid-template-columns: minmax(0, 1fr); }
header { display: grid; gap: 8px; padding: 24px; border-radius: 24px; background: var(--hero); color: ${darkPalette.secondary}; }
header .brand { color: ${darkPalette.gold}; font-size: 18px; font-weight: 500; }
header .logo { display: block; max-width: 200px; height: 56px; margin-bottom: 12px; padding: 8px; border-radius: 12px; background: ${lightPalette.surface}; object-fit: contain; }
h1 { margin: 0; color: ${darkPalette.ink}; font-size: 28px; line-height: 36px; font-weight: 500; }
h2 { margin: 0; font-size: 18px; line-height: 24px; font-weight: 500; }
p { margin: 0; }
a { color: var(--gold); }
section { display: grid; gap: 16px; padding: 16px; border-radius: 24px; background: var(--surface); }
.pair { display: grid; gap: 16px 12px; grid-template-columns: repeat(auto-fit, minmax(150px, 1fr)); }
.field { display: grid; gap: 6px; align-content: start; min-width: 0; }
.fold summary { padding: 11px 4px; color: var(--gold); font-weight: 500; list-style: none; cursor: pointer; }
.fold summary::-webkit-details-marker { display: none; }
.fold summary::before { content: '+'; display: inline-block; width: 20px; font-size: 20px; }
.fold[open] summary::before { content: '\\2212'; }
.offstage { position: absolute; left: -200vw; }
.small-print { text-align: center; }
footer p a { display: inline-block; padding: 11px 0; }
label, .hint { color: var(--secondary); font-size: 14px; line-height: 20px; }
input, select, textarea { width: 100%; min-height: 52px; padding: 0 20px; border: 1px solid var(--outline); border-radius: 26px; background: var(--surface); color: inherit; font: inherit; }
select { appearance: none; padding-right: 40px; text-overflow: ellipsis; background: var(--surface) conic-gradient(from -40deg at bottom, var(--secondary) 80deg, transparent 0) right 20px center / 10px 6px no-repeat; }
input[type='date'], input[type='time'] { min-width: 0; padding: 0 12px 0 16px; appearance: none; }
textarea { min-height: 96px; padding: 14px 20px; border-radius: 16px; resize: vertical; }
::selection { background: var(--goldFill); color: var(--onGold); }
:focus-visible { outline: 2px solid var(--goldFill); outline-offset: 1px; }
[aria-invalid='true'] { border-color: var(--danger); }
.error { color: var(--danger); font-size: 14px; line-height: 20px; }
.notice { padding: 12px 16px; border-radius: 16px; background: var(--dangerTint); color: var(--danger); }
button, .button { display: grid; place-items: center; min-height: 56px; padding: 0 24px; border: 0; border-radius: 28px; background: var(--goldFill); color: var(--onGold); font: inherit; font-weight: 500; text-decoration: none; cursor: pointer; }
button.plain { min-height: 48px; background: none; color: var(--gold); }
button:active, .button:active { opacity: 0.7; }
footer { padding: 12px; color: var(--secondary); font-size: 14px; text-align: center; }
`;
